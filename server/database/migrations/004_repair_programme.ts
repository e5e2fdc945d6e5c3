import { sql, type Kysely } from 'kysely'

import type { ColumnTypes } from '../columnTypes'
import { createRecordTables, type RecordTable } from './tables'

const NEW_COLUMNS: Record<string, RecordTable> = {
  events: { id: ['otherRepairId'], json: ['crewIds'], text: ['cause', 'crew', 'severity', 'withdrawnReason'] },
  lines: { text: ['accessNote'] },
  photos: { text: ['contentHash'] },
  poles: { text: ['accessNote'] },
  repairs: {
    boolean: ['isCrewJob'],
    id: ['doneBy', 'duplicateOfId', 'withdrawnBy'],
    integer: ['assetDeletedAt', 'firstDueAt', 'heldMs', 'heldSince', 'receivedAt', 'seenAt', 'withdrawnAt'],
    json: ['flags', 'holds'],
    real: ['foundLat', 'foundLon'],
    text: ['crew', 'doneCrew', 'firstSeverity', 'instructions', 'withdrawnNote', 'withdrawnReason']
  },
  substations: { text: ['accessNote'] }
}

type Entry = {
  actorId: string
  at: number
  companyId: string
  holdReason: string | null
  id: string
  isStale: boolean | number
  note: string
  repairId: string
  type: string
  version: number
}

const commandOf = (entry: Entry) => entry.id.slice(entry.repairId.length + 1)

/** Until now a repair had one hold at most, which starting or finishing also ended. */
function holdsIn(timeline: Entry[]) {
  let held: Entry | undefined
  let [heldMs, heldSince]: [number, number | null] = [0, null]
  for (const entry of timeline.filter(each => !each.isStale)) {
    if (entry.type === 'held') [held, heldSince] = [entry, heldSince ?? entry.at]
    if (heldSince === null || !['done', 'resumed', 'started'].includes(entry.type)) continue
    heldMs += Math.max(0, entry.at - heldSince)
    ;[held, heldSince] = [undefined, null]
  }
  if (!held) return { heldMs, heldSince, holds: null }
  const { actorId: by, at, holdReason: reason, note, version } = held

  return { heldMs, heldSince, holds: JSON.stringify([{ at, by, id: commandOf(held), note, reason, version }]) }
}

function flagsIn(timeline: Entry[]) {
  const reviewed = timeline.findLast(entry => entry.type === 'late_evidence_reviewed')?.version ?? 0
  const late = timeline.filter(entry => entry.isStale && ['done', 'photos_added'].includes(entry.type))
  const waiting = late.filter(entry => entry.version > reviewed)

  // A review left the repair flagged if more had arrived that its author had not seen.
  return (waiting.length > 0 ? waiting : late).map(entry => ({
    at: entry.at,
    by: entry.actorId,
    cause: entry.type === 'done' ? 'late_work' : 'late_photos',
    id: commandOf(entry),
    version: entry.version
  }))
}

/** Fills in only what the timeline proves. A crew's name was never stored, and neither was a due date that was changed. */
export async function fillFromTimelines(database: Kysely<unknown>): Promise<void> {
  const itsEntry = sql`select 1 from events where events."companyId" = repairs."companyId"
    and events."repairId" = repairs.id and not events."isStale"`
  await sql`update repairs set "firstSeverity" = severity,
    "doneBy" = case when "doneAt" is not null then "assigneeId" end,
    "firstDueAt" = case when not exists (${itsEntry} and type = 'due_changed') then "dueAt" end`.execute(database)

  const { rows } = await sql<Entry & { hasLateEvidence: boolean | number }>`
    select events.*, "hasLateEvidence" from events
    join repairs on repairs."companyId" = events."companyId" and repairs.id = events."repairId"
    where "hasLateEvidence" or "repairId" in (select "repairId" from events where type = 'held')
    order by events.version`.execute(database)
  const timelines = new Map<string, typeof rows>()
  for (const row of rows) {
    const key = `${row.companyId}/${row.repairId}`
    timelines.set(key, [...(timelines.get(key) ?? []), row])
  }
  for (const timeline of timelines.values()) {
    const { companyId, hasLateEvidence, repairId } = timeline[0]!
    const { heldMs, heldSince, holds } = holdsIn(timeline)
    const flags = hasLateEvidence ? JSON.stringify(flagsIn(timeline)) : null
    await sql`update repairs set flags = ${flags}, "heldMs" = ${heldMs}, "heldSince" = ${heldSince}, holds = ${holds}
      where "companyId" = ${companyId} and id = ${repairId}`.execute(database)
  }
}

/** So that their crews see it. Of an asset that is purged already, the time is not known. */
async function markDeletedAssets(database: Kysely<unknown>): Promise<void> {
  for (const table of ['lines', 'poles', 'substations']) {
    await sql`update repairs set "assetDeletedAt" = (select "deletedAt" from ${sql.id(table)} as asset
      where asset."companyId" = repairs."companyId" and asset.id = repairs."assetId")
      where "assetType" = ${table.slice(0, -1)} and status <> 'verified'`.execute(database)
  }
}

export async function addRepairProgramme(database: Kysely<unknown>, types: ColumnTypes): Promise<void> {
  const { schema } = database
  for (const [table, columns] of Object.entries(NEW_COLUMNS)) {
    for (const [type, names] of Object.entries(columns)) {
      for (const name of names)
        await schema
          .alterTable(table)
          .addColumn(name, types[type as keyof ColumnTypes])
          .execute()
    }
  }
  await schema.createIndex('repairs_duplicateOfId').on('repairs').columns(['companyId', 'duplicateOfId']).execute()
  await createRecordTables(database, types, {
    notices: {
      id: ['actorId', 'userId'],
      integer: ['at', 'seenAt'],
      json: ['subjects'],
      text: ['cause', 'commandType']
    }
  })
  await fillFromTimelines(database)
  await markDeletedAssets(database)
}
