import { expect } from '@playwright/test'
import { childId } from '@pli/domain/ids'
import { fromTable } from '@pli/domain/sync/tables'

import { newId } from '../../../server/database/newId'
import type { TestUser } from '../../../server/testing/testUser'

/** Runs a command through the API, and returns its id once the server has applied it. */
export async function issue(user: TestUser, type: string, input: unknown): Promise<string> {
  const id = newId()
  const { results } = await user.sync([{ id, input, type }])
  expect(results).toMatchObject([{ outcome: 'applied' }])

  return id
}

/** What the server holds of one kind, deleted records included. */
export async function serverRecords(user: TestUser, kind) {
  const records = new Map()
  let reply = { cursor: 0, hasMore: true, changes: {} }
  while (reply.hasMore) {
    reply = await user.sync([], { cursor: reply.cursor })
    for (const record of reply.changes[kind] ? fromTable(kind, reply.changes[kind]) : []) records.set(record.id, record)
  }

  return [...records.values()]
}

/** Adds a line with these poles, given as `{ number, place: { lat, lon } }`. */
export async function addLine(tlc: TestUser, name: string, poles: unknown[] = [], voltageKv = 138) {
  const lineId = await issue(tlc, 'createLine', {
    endSubstationId: null,
    inspectorIds: [],
    name,
    startSubstationId: null,
    voltageKv
  })
  const polesId = poles.length > 0 ? await issue(tlc, 'addPoles', { lineId, poles }) : ''

  return { lineId, poleIds: poles.map((_, index) => childId(polesId, index)) }
}
