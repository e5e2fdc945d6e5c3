import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { expect, onTestFinished, test } from 'vitest'

import { storedColumns } from '../columns'
import { fillFromTimelines } from '../migrations/004_repair_programme'
import { openDatabase } from '../openDatabase'
import { readRecords } from '../readRecords'
import { upsertRows } from '../upsertRows'
import { createTestDatabase } from './testDatabase'

test('repairs of the first release gain what their timelines prove, and nothing that was never stored', async () => {
  const settings = { dataDir: await mkdtemp(join(tmpdir(), 'pli-test-')), ...(await createTestDatabase()) }
  const database = await openDatabase(settings)
  onTestFinished(async () => {
    await database.destroy()
    await settings.drop()
    await rm(settings.dataDir, { recursive: true })
  })
  const put = (table, rows) => upsertRows(database, { columns: storedColumns(table), companyId: 'c', table }, rows)
  const repair = { assigneeId: 'ann', dueAt: 50, hasLateEvidence: false, severity: 'major', version: 1 }
  await put('repairs', [
    { ...repair, holdReason: 'outage', id: 'held' },
    { ...repair, hasLateEvidence: true, id: 'late' },
    { ...repair, doneAt: 9, id: 'moved' }
  ])
  const timeline = [
    { holdReason: 'parts', repairId: 'held', type: 'held' },
    { repairId: 'held', type: 'started' },
    { holdReason: 'outage', note: 'Friday', repairId: 'held', type: 'held' },
    { isStale: true, repairId: 'late', type: 'done' },
    { repairId: 'late', type: 'late_evidence_reviewed' },
    { isStale: true, repairId: 'late', type: 'photos_added' },
    { isStale: true, repairId: 'late', type: 'due_changed' },
    { repairId: 'moved', type: 'due_changed' }
  ]
  await put(
    'events',
    timeline.map((entry, at) => ({
      actorId: 'bob',
      at: at * 10,
      id: `${entry.repairId}_${at}`,
      isStale: false,
      version: at,
      ...entry
    }))
  )
  await fillFromTimelines(database)
  const repairs = await readRecords(database, 'c', 'repairs', 'id', ['held', 'late', 'moved'])

  expect(repairs.toSorted((a, b) => a.id.localeCompare(b.id))).toMatchObject([
    {
      firstDueAt: 50,
      heldMs: 10,
      heldSince: 20,
      holds: [{ at: 20, by: 'bob', id: '2', note: 'Friday', reason: 'outage' }]
    },
    { doneBy: null, firstDueAt: 50, flags: [{ by: 'bob', cause: 'late_photos', id: '5' }], holds: null },
    { doneBy: 'ann', doneCrew: null, firstDueAt: null, firstSeverity: 'major' }
  ])
})
