import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { createInterface } from 'node:readline'

import { createTestDatabase } from '../../../server/database/__tests__/testDatabase'
import { newId } from '../../../server/database/newId'
import { createTestAccounts, findPrintedCode } from '../../../server/testing/testAccounts'
import { replay } from '../replay.js'
import { workInBrowser } from './workInBrowser.js'

// Has release bba65e4 write ../fixture. CHECKOUT is a built checkout of it, to which this adds one test file:
//   source .ci/services && npx tsx tests/upgrade/make/makeFixture.js CHECKOUT

const checkout = resolve(process.argv[2])
const fixture = join(import.meta.dirname, '../fixture')
const scratch = mkdtempSync(join(tmpdir(), 'pli-fixture-'))
const save = (name, value) => writeFileSync(join(fixture, name), `${JSON.stringify(value)}\n`)
const children = []
process.on('exit', () => children.forEach(child => child.kill()))

async function startReleased(env) {
  const child = spawn(process.execPath, [join(checkout, 'dist/server/main.js')], { env: { PORT: '0', ...env } })
  children.push(child)
  const printed = []
  const lines = createInterface(child.stdout).on('line', line => printed.push(line))
  const until = async find => {
    while (!find()) await once(lines, 'line')

    return find()
  }
  const url = await until(() => /is at (\S+)/.exec(printed.join('\n'))?.[1])
  const stop = () => child.kill() && once(child, 'close')

  return { ...createTestAccounts(url, email => until(() => findPrintedCode(printed, email))), stop, url }
}

const dataDir = join(scratch, 'data')
let server = await startReleased({ DATA_DIR: dataDir })
const tlc = await server.createCompany('Valley Power')
const [lineId, polesId] = [newId(), newId()]
const line = { endSubstationId: null, inspectorIds: [], name: 'Ridge', startSubstationId: null, voltageKv: 138 }
const poles = [1, 2, 3].map(number => ({ number: String(number), place: { lat: 40 + number / 300, lon: -77 } }))
await tlc.sync([
  { id: lineId, input: line, type: 'createLine' },
  { id: polesId, input: { lineId, poles }, type: 'addPoles' }
])
const poleIds = poles.map((_, index) => `${polesId}-${index}`)

/** Each device is one inspector's, and has a minor hazard to resolve. */
async function sceneFor(name) {
  const user = await server.join(tlc, 'inspector', `Inspector ${name}`)
  const asset = {
    assetId: lineId,
    assetLat: null,
    assetLon: null,
    assetName: 'Ridge',
    assetType: 'line',
    lineId,
    lineName: 'Ridge'
  }
  const [id, input] = [newId(), { assets: [asset], description: 'Rut', photos: [], severity: 'minor', type: 'washout' }]
  await user.sync([{ id, input, type: 'reportHazard' }])

  return {
    account: await user.call('GET', '/me'),
    hazardId: `${id}-h0`,
    poleIds,
    serverUrl: server.url,
    tlcToken: tlc.token,
    token: user.token
  }
}

const requests = []
const browserScene = await sceneFor('browser')
const { requests: fromBrowser, ...browser } = await workInBrowser(browserScene)
requests.push(...fromBrowser)
save('browser.json', browser)

const phoneTest = join(checkout, 'mobile/src/features/Sync/__tests__/workOnPhone.test.tsx')
cpSync(join(import.meta.dirname, 'workOnPhone.js'), phoneTest)
for (const platform of ['ios', 'android']) {
  const output = join(scratch, platform)
  const SCENE = JSON.stringify({ ...(await sceneFor(platform)), output, photo: join(fixture, 'photo.jpg') })
  const options = { cwd: join(checkout, 'mobile'), env: { ...process.env, SCENE }, stdio: 'inherit' }
  execFileSync('npx', ['jest', '-i', 'workOnPhone', '--selectProjects', platform], options)
  const { requests: fromPhone, ...phone } = JSON.parse(readFileSync(output, 'utf8'))
  requests.push(...fromPhone)
  save(`${platform}.json`, phone)
}
rmSync(phoneTest)

await server.stop()
rmSync(join(fixture, 'server'), { force: true, recursive: true })
cpSync(dataDir, join(fixture, 'server'), { recursive: true })

// What its other screens ask for, then the refusals on which it acts. These end a membership and a session.
const lastSync = fromBrowser.findLast(request => request.path === '/sync')
const as = ({ token }, method, path, body) => ({ body, method, path, token })
const photoId = fromBrowser.find(request => request.part).path.split('=')[1]
const paths = [
  '/tiles',
  '/route?from=40,-77&to=40.01,-77',
  '/reverse?lat=40&lon=-77',
  `/photos/${photoId}`,
  `/photos/${photoId}/thumbnail`
]
requests.push(
  ...paths.map(path => as(browserScene, 'GET', path)),
  as({}, 'POST', '/auth/otp/verify', { code: '000000', email: 'nobody@example.com' }),
  as(browserScene, 'GET', '/companies/invite'),
  as(browserScene, 'POST', '/companies', { name: 'Second Power' }),
  as(browserScene, 'POST', '/sync/copy', {
    ...fromBrowser.find(each => each.path === '/sync/copy').body,
    epoch: newId()
  }),
  as(tlc, 'POST', '/sync', lastSync.body),
  as(tlc, 'GET', '/me'),
  as(tlc, 'GET', '/companies/invite'),
  as(tlc, 'PATCH', `/members/${tlc.id}`, { role: 'inspector' }),
  as(tlc, 'DELETE', `/members/${browserScene.account.id}`),
  lastSync,
  as(tlc, 'POST', '/auth/sign-out'),
  as(tlc, 'GET', '/me')
)

// What that release's server answers to them all, starting from the saved folder.
server = await startReleased({ DATA_DIR: dataDir })
const exchanges = []
for (const request of requests) exchanges.push({ reply: await replay(server.url, request), request })
await server.stop()
writeFileSync(join(fixture, 'requests.json'), `[\n${exchanges.map(each => JSON.stringify(each)).join(',\n')}\n]\n`)
save('facts.json', { companyId: tlc.companyId, madeAt: Date.now() + 10 * 60_000, poleIds, tlcToken: tlc.token })

const { databaseUrl, drop } = await createTestDatabase()
await (await startReleased({ DATABASE_URL: databaseUrl, DATA_DIR: join(scratch, 'postgres') })).stop()
const dump = execFileSync('pg_dump', ['--schema-only', '--no-owner', '--no-privileges', databaseUrl], {
  encoding: 'utf8'
})
writeFileSync(
  join(fixture, 'postgres.sql'),
  dump
    .replace(/^(--|\\|SET |SELECT ).*$/gm, '')
    .replace(/\n+/g, '\n')
    .trimStart()
)
await drop()
rmSync(scratch, { recursive: true })
