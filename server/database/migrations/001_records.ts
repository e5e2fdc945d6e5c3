import { sql, type Kysely } from 'kysely'

import type { ColumnTypes } from '../columnTypes'
import { newId } from '../newId'
import { companyTable, createRecordTables, type RecordTable } from './tables'

const ASSET_IDS = ['assetId', 'lineId']
const ASSET_PLACE = ['assetLat', 'assetLon']
const ASSET_TEXTS = ['assetName', 'assetType', 'lineName']

const RECORD_TABLES: Record<string, RecordTable> = {
  companies: { integer: ['createdAt', 'criticalDays', 'majorDays'], text: ['name'] },
  documents: {
    boolean: ['isUploaded'],
    id: ['lineId', 'uploadedBy'],
    integer: ['deletedAt', 'sizeBytes', 'uploadedAt'],
    lookups: ['lineId'],
    text: ['mimeType', 'title']
  },
  events: {
    boolean: ['isStale'],
    id: ['actorId', 'assigneeId', 'repairId'],
    integer: ['at', 'dueAt'],
    json: ['photoIds'],
    lookups: ['repairId'],
    text: ['holdReason', 'note', 'type']
  },
  findings: { id: ['inspectionId'], json: ['photoIds'], text: ['item', 'note', 'rating'] },
  hazards: {
    id: [...ASSET_IDS, 'bulkGroupId', 'createdBy', 'inspectionId'],
    integer: ['createdAt'],
    json: ['photoIds'],
    real: ASSET_PLACE,
    text: [...ASSET_TEXTS, 'description', 'severity', 'status', 'type']
  },
  inspections: {
    id: [...ASSET_IDS, 'inspectorId'],
    integer: ['completedAt', 'positionAt', 'startedAt'],
    real: [...ASSET_PLACE, 'accuracyM', 'lat', 'lon'],
    text: [...ASSET_TEXTS, 'worst']
  },
  lines: {
    id: ['createdBy', 'endSubstationId', 'startSubstationId'],
    integer: ['deletedAt', 'updatedAt'],
    json: ['inspectorIds'],
    real: ['voltageKv'],
    text: ['name']
  },
  members: {
    integer: ['lastSyncAt', 'removedAt'],
    json: ['pastRoles'],
    text: ['countryCode', 'crew', 'email', 'name', 'phoneE164', 'role']
  },
  photos: { boolean: ['isUploaded'], id: ['uploadedBy'], integer: ['takenAt'], real: ['lat', 'lon'] },
  poles: {
    id: ['lineId', 'position'],
    integer: ['deletedAt'],
    lookups: ['lineId'],
    real: ['lat', 'lon'],
    text: ['address', 'number']
  },
  repairs: {
    boolean: ['hasLateEvidence'],
    id: [...ASSET_IDS, 'assignedBy', 'assigneeId', 'bulkGroupId', 'reporterId', 'sourceId', 'turnId', 'verifiedBy'],
    integer: ['assignedAt', 'createdAt', 'doneAt', 'dueAt', 'number', 'openedAt', 'turnAt', 'updatedAt', 'verifiedAt'],
    json: ['donePhotoIds', 'photoIds'],
    lookups: ['assetId'],
    real: ASSET_PLACE,
    text: [
      ...ASSET_TEXTS,
      'doneNote',
      'holdReason',
      'item',
      'note',
      'sentBackReason',
      'severity',
      'sourceType',
      'status'
    ]
  },
  substations: { integer: ['deletedAt'], real: ['lat', 'lon'], text: ['address', 'name'] }
}

export async function createRecords(database: Kysely<unknown>, types: ColumnTypes): Promise<void> {
  const { schema } = database
  await createRecordTables(database, types, RECORD_TABLES)

  await companyTable(database, types, 'appliedCommands')
    .addColumn('counter', types.integer, column => column.notNull())
    .addColumn('userId', types.id, column => column.notNull())
    .execute()
  await schema
    .createTable('counters')
    .addColumn('companyId', types.id, column => column.primaryKey().notNull())
    .addColumn('counter', types.integer, column => column.notNull())
    .addColumn('purgeHorizon', types.integer, column => column.notNull())
    .addColumn('repairNumber', types.integer, column => column.notNull())
    .execute()
  await schema
    .createTable('epoch')
    .addColumn('id', types.id, column => column.primaryKey().notNull())
    .execute()
  await sql`insert into epoch (id) values (${newId()})`.execute(database)
}
