import { readFile } from 'node:fs/promises'

import { LIMITS } from '@pli/domain/api/limits'
import { expect, test } from 'vitest'

import {
  command,
  newDocument,
  newInspection,
  newLine,
  outcomesOf,
  pdfOf,
  upload
} from '../../server/sync/__tests__/field'
import { DEFAULT_STORAGE } from '../../server/testing/startTestServer'
import { through } from './crew'
import { prepareCompany, spawnServer } from './processes'

const MOST_GROWTH_MB = 250

async function peakMegabytes({ pid }) {
  return Number(/VmHWM:\s*(\d+)/.exec(await readFile(`/proc/${pid}/status`, 'utf8'))[1]) / 1024
}

/** As many as fit in a sync. Each is wrong in several ways, and a report of them all would take gigabytes. */
const blanks = (length = Math.floor(LIMITS.syncBytes / 3.1)) => Array.from({ length }, () => ({}))

async function expectRefused(user, commands) {
  expect(new Set(outcomesOf(await user.sync(commands)))).toEqual(new Set(['invalid']))
}

test.each([
  ['a million commands', user => expect(user.sync([], { commands: blanks() })).rejects.toThrow('2500 commands')],
  ['a million poles', (user, line) => expectRefused(user, [command('addPoles', { lineId: line.id, poles: blanks() })])],
  [
    'a million findings',
    user => expectRefused(user, [command('submitInspection', { ...newInspection().input, findings: blanks() })])
  ],
  [
    'a thousand commands of a thousand bad poles',
    (user, line) =>
      expectRefused(
        user,
        Array.from({ length: 1000 }, () => command('addPoles', { lineId: line.id, poles: blanks(1000) }))
      )
  ],
  [
    'twenty documents at once, each a byte too large',
    async (user, line) => {
      const [document, pdf] = [newDocument(line.id), pdfOf(LIMITS.documentBytes + 1)]
      await user.sync([document])
      await Promise.all(
        Array.from({ length: 20 }, () => expect(upload(user, 'documents', document.id, pdf)).rejects.toThrow('25 MB'))
      )
    }
  ]
])('the server refuses %s in bounded memory', async (_, send) => {
  const { server, tlc } = await prepareCompany(DEFAULT_STORAGE)
  const watched = await spawnServer(server.storage)
  const [user, line] = [through(watched, tlc), newLine()]
  await user.sync([line])
  const before = await peakMegabytes(watched)
  await send(user, line)

  expect((await peakMegabytes(watched)) - before).toBeLessThan(MOST_GROWTH_MB)
})
