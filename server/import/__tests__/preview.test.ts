import { spawnSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { IMPORT_LIMITS } from '@pli/domain/api/imports'
import fc from 'fast-check'
import iconv from 'iconv-lite'
import { afterAll, beforeAll, expect, test } from 'vitest'

import { startTestServer, type TestServer } from '../../testing/startTestServer'
import type { TestUser } from '../../testing/testUser'
import { workbook } from './workbook'

const CSV = 'Tag;Lat;Lon\n007;40,5;-77,25\n=1+1;40,75;-77,5\n'

let server: TestServer
let tlc: TestUser

beforeAll(async () => {
  server = await startTestServer()
  tlc = await server.createCompany()
})
afterAll(() => server.close())

async function preview({ token }: { token: string }, body: string | Uint8Array, query = '') {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/octet-stream' }
  const response = await fetch(`${server.url}/imports/preview${query}`, { body, headers, method: 'POST' })

  return { status: response.status, ...(await response.json()) }
}

function previewImport(content: string | Uint8Array, ...options: string[]) {
  const file = join(server.dataDir, 'poles.csv')
  writeFileSync(file, content)

  return spawnSync(process.execPath, ['--import', 'tsx', 'server/cli/main.ts', 'preview-import', file, ...options], {
    encoding: 'utf8'
  })
}

test('a coordinator gets a preview, and nothing is saved', async () => {
  const { cursor } = await tlc.sync()
  expect(await preview(tlc, CSV, '?number=Tag')).toMatchObject({
    status: 200,
    lines: [
      {
        name: null,
        poles: [
          ['007', 40.5, -77.25],
          ['=1+1', 40.75, -77.5]
        ]
      }
    ]
  })
  expect((await tlc.sync([], { cursor })).changes.poles).toBeUndefined()
})

test('nobody else does', async () => {
  expect(await preview(await server.join(tlc), CSV)).toMatchObject({ status: 403, code: 'forbidden' })
  expect(await preview({ token: 'none' }, CSV)).toMatchObject({ status: 401 })
})

test('a file over the limit is refused, naming the limit', async () => {
  expect(await preview(tlc, new Uint8Array(IMPORT_LIMITS.bytes + 1))).toMatchObject({
    status: 413,
    message: expect.stringContaining('25 MB')
  })
})

test('a small workbook that spreads over millions of cells is refused, and the server goes on', async () => {
  const sheet = Buffer.from(
    '<worksheet><sheetData><row r="40000"><c r="SF40000"><v>1</v></c></row></sheetData></worksheet>'
  )
  const names = Array.from({ length: 12 }, (_, at) => `sheet${at}`)
  const file = workbook(
    Object.fromEntries(names.map(name => [name, []])),
    Object.fromEntries(names.map(name => [`xl/worksheets/${name}.xml`, sheet]))
  )
  expect(await preview(tlc, file)).toMatchObject({ status: 413, message: expect.stringContaining('memory') })
  expect((await preview(tlc, CSV)).status).toBe(200)
})

test('malformed files and choices never give a 500', async () => {
  const starts = fc.constantFrom('', 'PK\x03\x04', '{', '<kml>', CSV)
  await fc.assert(
    fc.asyncProperty(starts, fc.uint8Array(), fc.string(), async (start, rest, column) => {
      const { status } = await preview(
        tlc,
        Buffer.concat([Buffer.from(start), rest]),
        `?lat=%00${encodeURIComponent(column)}`
      )
      expect(status).toBeLessThan(500)
    }),
    { numRuns: 8, seed: 1 }
  )
})

test('preview-import prints the same reading as CSV, with formulas as text', () => {
  expect(previewImport(CSV, '--line', 'Ridge, east', '--kv', '138', '--column', 'number=Tag')).toMatchObject({
    status: 0,
    stdout: 'line,kv,number,lat,lon\n"Ridge, east",138,007,40.5,-77.25\n"Ridge, east",138,"\'=1+1",40.75,-77.5\n'
  })
})

test.each([
  [CSV, /--line NAME.*\n.*--kv N/],
  [`${CSV}9;north;1`, /Row 4: Latitude is “north”/]
])('preview-import exits 1 with the cause', (content, cause) => {
  expect(previewImport(content, '--column', 'number=Tag')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(cause)
  })
})

test('the command asks for an encoding that it cannot tell, and takes the answer', () => {
  const file = iconv.encode('line,kv,number,lat,lon\nPřeštice,110,1,49.5,13.3', 'windows-1250')

  expect(previewImport(file)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/does not name its encoding[^]*windows-1250 for Central European: Přeštice/),
    stdout: ''
  })
  expect(previewImport(file, '--encoding', 'windows-1250').stdout).toContain('Přeštice,110,1,49.5,13.3')
})
