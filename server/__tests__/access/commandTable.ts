import { CHECKLISTS } from '@pli/domain/inspections/checklists'

import { assetOf } from './world'

const TLC = ['tlc']
const CREW = ['contractor', 'lineman']
const place = { lat: 49.5, lon: 11.5 }

const assignedId = (world, role = 'lineman') => world.repairsOf(role).assigned.repairId
const photosOf = world => [{ id: world.photoId, place, takenAt: 1 }]
const hazardOf = world => ({ description: 'Oak', photos: photosOf(world), severity: 'major', type: 'vegetation' })
const lineOf = world => ({
  endSubstationId: world.substationId,
  inspectorIds: [world.inspector.id],
  name: 'South',
  startSubstationId: world.substationId,
  voltageKv: 230
})

/**
 * For each command: the roles that may issue it, written out apart from the product's own table, and a valid input.
 * `anyId` names the fields in which an unknown id is no error: a delete has nothing to do, evidence is never refused
 * for its asset, and a photo's id is new by nature.
 */
export const COMMAND_TABLE = {
  acceptLateWork: {
    roles: TLC,
    input: world => ({ ...world.repairsOf('lineman').done, flagIds: [], workId: world.repairsOf('lineman').workId })
  },
  addPoles: {
    roles: TLC,
    input: world => ({
      afterPoleId: world.poleIds[0],
      lineId: world.lineId,
      poles: [{ address: 'Mill Road', number: '1A', place }]
    })
  },
  addRepairPhotos: {
    roles: CREW,
    anyId: /photos/,
    input: (world, role) => ({ ...world.repairsOf(role).started, photos: photosOf(world) })
  },
  assignRepairs: {
    roles: TLC,
    input: world => ({ assigneeId: world.contractor.id, moves: [world.repairsOf('lineman').assigned] })
  },
  attachDocument: {
    roles: TLC,
    input: ({ lineId }) => ({ lineId, mimeType: 'application/pdf', sizeBytes: 9, title: 'Plan' })
  },
  bringBackRepair: { roles: TLC, input: world => ({ repairId: assignedId(world) }) },
  commentOnRepair: {
    roles: [...TLC, ...CREW],
    input: world => ({ note: 'Seen', repairId: world.repairsOf('lineman').done.repairId })
  },
  completeRepair: {
    roles: CREW,
    anyId: /photos/,
    input: (world, role) => ({ ...world.repairsOf(role).started, note: 'Mended', photos: photosOf(world) })
  },
  createLine: { roles: TLC, input: lineOf },
  createSubstation: { roles: TLC, input: () => ({ address: 'Mill Road', name: 'West', place }) },
  deleteDocument: { roles: TLC, anyId: /documentId/, input: ({ documentId }) => ({ documentId }) },
  deleteLine: { roles: TLC, anyId: /lineId/, input: ({ lineId }) => ({ lineId }) },
  deletePole: { roles: TLC, anyId: /poleId/, input: ({ poleIds }) => ({ poleId: poleIds[0] }) },
  deleteSubstation: { roles: TLC, anyId: /substationId/, input: ({ substationId }) => ({ substationId }) },
  dismissNotices: {
    roles: [...TLC, ...CREW, 'inspector'],
    anyId: /noticeIds/,
    input: ({ lineId }) => ({ noticeIds: [lineId] })
  },
  editLine: { roles: TLC, input: world => ({ changes: lineOf(world), lineId: world.lineId }) },
  editPoles: {
    roles: TLC,
    input: ({ poleIds }) => ({ edits: [{ changes: { number: '9', place }, poleId: poleIds[0] }] })
  },
  editSubstation: { roles: TLC, input: ({ substationId }) => ({ changes: { name: 'West', place }, substationId }) },
  holdRepair: {
    roles: [...TLC, ...CREW],
    input: (world, role) => ({ ...world.repairsOf(role).assigned, holdReason: 'parts', note: '' })
  },
  holdRepairs: { roles: TLC, input: world => ({ note: '', reason: 'outage', repairIds: [assignedId(world)] }) },
  movePole: { roles: TLC, input: ({ poleIds }) => ({ afterPoleId: poleIds[1], poleId: poleIds[0] }) },
  renameCompany: { roles: TLC, input: () => ({ name: 'Ridge Power' }) },
  noteReceipts: {
    roles: CREW,
    input: (world, role) => ({ receipts: [{ ...world.repairsOf(role).assigned, openedAt: 1 }] })
  },
  regradeRepair: {
    roles: TLC,
    input: world => ({ dueAt: null, reason: 'Worse', repairId: assignedId(world), severity: 'critical' })
  },
  releaseHolds: {
    roles: [...TLC, ...CREW],
    input: (world, role) => ({ reason: 'parts', releases: [{ holdIds: [], repairId: assignedId(world, role) }] })
  },
  renameDocument: { roles: TLC, input: ({ documentId }) => ({ documentId, title: 'Plan' }) },
  reportHazard: {
    roles: ['inspector'],
    anyId: /asset|photos/,
    input: world => ({ ...hazardOf(world), assets: [assetOf(world.lineId)] })
  },
  reportProblem: {
    roles: CREW,
    anyId: /photos/,
    input: (world, role) => ({
      ...world.repairsOf(role).started,
      cause: 'cannot_do',
      note: 'Flooded',
      photos: photosOf(world)
    })
  },
  resolveHazard: { roles: ['inspector', 'tlc'], input: ({ hazardId }) => ({ hazardId }) },
  reviewFlags: { roles: TLC, input: world => ({ flagIds: [], repairId: assignedId(world) }) },
  reviewLateEvidence: { roles: TLC, input: world => ({ repairId: world.repairsOf('lineman').done.repairId }) },
  revisePoles: {
    roles: TLC,
    input: ({ lineId, poleIds }) => ({
      deletedIds: [],
      edits: [{ changes: { number: '9', place }, poleId: poleIds[0] }],
      lineId,
      runs: [{ afterPoleId: poleIds[1], poles: [{ id: poleIds[0] }, { number: '1A', place }] }]
    })
  },
  sendBackRepair: { roles: TLC, input: world => ({ ...world.repairsOf('lineman').done, reason: 'Loose' }) },
  setAccessNote: { roles: TLC, input: ({ poleIds }) => ({ assetId: poleIds[0], assetType: 'pole', note: 'Gate 4' }) },
  setDueDate: {
    roles: TLC,
    input: world => ({ dueAt: Date.now(), reason: 'Outage', repairId: assignedId(world) })
  },
  setDueDates: {
    roles: TLC,
    input: world => ({ dueAt: Date.now(), reason: 'Outage', repairIds: [assignedId(world)] })
  },
  setDueDays: { roles: TLC, input: () => ({ criticalDays: 2, majorDays: 20 }) },
  startRepair: { roles: CREW, input: (world, role) => world.repairsOf(role).assigned },
  submitInspection: {
    roles: ['inspector'],
    anyId: /asset|photos/,
    input: world => ({
      asset: assetOf(world.lineId),
      findings: CHECKLISTS.line.map(item => ({ item, note: '', photos: photosOf(world), rating: 'major' })),
      hazards: [hazardOf(world)],
      position: { ...place, accuracyM: 5, at: 1 },
      startedAt: 1
    })
  },
  verifyRepair: { roles: TLC, input: world => world.repairsOf('lineman').done },
  withdrawRepairs: {
    roles: TLC,
    input: world => ({
      duplicateOfId: assignedId(world, 'contractor'),
      note: '',
      reason: 'duplicate',
      repairIds: [assignedId(world)]
    })
  }
}
