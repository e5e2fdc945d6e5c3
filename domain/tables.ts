import type { Kind, RecordOf } from './records'

export type FieldType = 'boolean' | 'integer' | 'json' | 'real' | 'text'

const SYNCED = { id: 'text', version: 'integer' } as const
const DELETABLE = { ...SYNCED, deletedAt: 'integer' } as const
const PLACE = { lat: 'real', lon: 'real' } as const
const ASSET_REF = {
  assetId: 'text',
  assetLat: 'real',
  assetLon: 'real',
  assetName: 'text',
  assetType: 'text',
  lineId: 'text',
  lineName: 'text'
} as const

/** The fields that sync, for each kind of record. */
export const FIELDS = {
  companies: { ...SYNCED, createdAt: 'integer', criticalDays: 'integer', majorDays: 'integer', name: 'text' },
  documents: {
    ...DELETABLE,
    isUploaded: 'boolean',
    lineId: 'text',
    mimeType: 'text',
    sizeBytes: 'integer',
    title: 'text',
    uploadedAt: 'integer',
    uploadedBy: 'text'
  },
  events: {
    ...SYNCED,
    actorId: 'text',
    assigneeId: 'text',
    at: 'integer',
    dueAt: 'integer',
    holdReason: 'text',
    isStale: 'boolean',
    note: 'text',
    photoIds: 'json',
    repairId: 'text',
    type: 'text'
  },
  findings: { ...SYNCED, inspectionId: 'text', item: 'text', note: 'text', photoIds: 'json', rating: 'text' },
  hazards: {
    ...SYNCED,
    ...ASSET_REF,
    bulkGroupId: 'text',
    createdAt: 'integer',
    createdBy: 'text',
    description: 'text',
    inspectionId: 'text',
    photoIds: 'json',
    severity: 'text',
    status: 'text',
    type: 'text'
  },
  inspections: {
    ...SYNCED,
    ...ASSET_REF,
    ...PLACE,
    accuracyM: 'real',
    completedAt: 'integer',
    inspectorId: 'text',
    positionAt: 'integer',
    startedAt: 'integer',
    worst: 'text'
  },
  lines: {
    ...DELETABLE,
    createdBy: 'text',
    endSubstationId: 'text',
    inspectorIds: 'json',
    name: 'text',
    startSubstationId: 'text',
    updatedAt: 'integer',
    voltageKv: 'real'
  },
  members: {
    ...SYNCED,
    countryCode: 'text',
    crew: 'text',
    email: 'text',
    lastSyncAt: 'integer',
    name: 'text',
    pastRoles: 'json',
    phoneE164: 'text',
    removedAt: 'integer',
    role: 'text'
  },
  photos: { ...SYNCED, ...PLACE, isUploaded: 'boolean', takenAt: 'integer', uploadedBy: 'text' },
  poles: { ...DELETABLE, ...PLACE, address: 'text', lineId: 'text', number: 'text', position: 'text' },
  repairs: {
    ...SYNCED,
    ...ASSET_REF,
    assignedAt: 'integer',
    assignedBy: 'text',
    assigneeId: 'text',
    bulkGroupId: 'text',
    createdAt: 'integer',
    doneAt: 'integer',
    doneNote: 'text',
    donePhotoIds: 'json',
    dueAt: 'integer',
    hasLateEvidence: 'boolean',
    holdReason: 'text',
    item: 'text',
    note: 'text',
    number: 'integer',
    openedAt: 'integer',
    photoIds: 'json',
    reporterId: 'text',
    sentBackReason: 'text',
    severity: 'text',
    sourceId: 'text',
    sourceType: 'text',
    status: 'text',
    turnAt: 'integer',
    turnId: 'text',
    updatedAt: 'integer',
    verifiedAt: 'integer',
    verifiedBy: 'text'
  },
  substations: { ...DELETABLE, ...PLACE, address: 'text', name: 'text' }
} as const satisfies { [K in Kind]: Record<Exclude<keyof RecordOf[K], 'stamps'>, FieldType> }

/** In the order of a first sync: what the Repair View needs, then the map, then history. */
export const KINDS = [
  'companies',
  'members',
  'lines',
  'substations',
  'repairs',
  'hazards',
  'documents',
  'poles',
  'photos',
  'inspections',
  'events',
  'findings'
] as const satisfies readonly Kind[]

/** Records as they travel and as phones store them. A table names its fields, so that a release can add one. */
export type Table = { fields: string[]; rows: unknown[][] }
export type Tables = Partial<Record<Kind, Table>>

export function toTable<K extends Kind>(kind: K, records: readonly RecordOf[K][]): Table {
  const fields = Object.keys(FIELDS[kind])

  return { fields, rows: records.map(record => fields.map(field => record[field as keyof RecordOf[K]])) }
}

export function fromTable<K extends Kind>(kind: K, { fields, rows }: Table): RecordOf[K][] {
  // Cloning one blank gives all records the same compact shape, and a null for any field that the table lacks.
  const blank: Record<string, unknown> = Object.fromEntries(
    [...Object.keys(FIELDS[kind]), ...fields].map(field => [field, null])
  )

  return rows.map(row => {
    const record = { ...blank }
    for (let column = 0; column < fields.length; column++) record[fields[column]!] = row[column]

    return record as RecordOf[K]
  })
}
