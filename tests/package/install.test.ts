import { execFileSync, spawn } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { createInterface } from 'node:readline'
import { pathToFileURL } from 'node:url'

import { moveOn } from '@pli/domain/repairs/moves'
import { expect, onTestFinished, test } from 'vitest'

import { inspectionOf } from '../../bench/support/dayOffline'
import { newId } from '../../server/database/newId'
import { createTestClient } from '../../server/testing/testUser'
import { createDevice } from '../sim/device'

const ROOT = resolve(import.meta.dirname, '../..')
const run = (program, args, cwd) => execFileSync(program, args, { cwd, encoding: 'utf8' }).trim()

const SOURCES = {
  'a git URL': () => `git+${pathToFileURL(ROOT).href}`,
  'npm pack': folder =>
    join(folder, run('npm', ['pack', '--silent', '--pack-destination', folder], ROOT).split('\n').at(-1))
}

async function serve(program, cwd) {
  const server = spawn(program, {
    cwd,
    env: { PATH: process.env.PATH, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit']
  })
  onTestFinished(() => void server.kill())

  return new Promise<string>(found =>
    createInterface(server.stdout).on('line', line => / at (http\S+)/.test(line) && found(line.split(' ').at(-1)))
  )
}

test.each(Object.entries(SOURCES))(
  'installed from %s, the command runs the main job',
  { timeout: 900_000 },
  async (_name, source) => {
    const folder = mkdtempSync(join(tmpdir(), 'pli-install-'))
    onTestFinished(() => rmSync(folder, { force: true, recursive: true }))
    writeFileSync(join(folder, 'package.json'), '{}')
    run('npm', ['install', '--loglevel=error', source(folder)], folder)
    const program = join(folder, 'node_modules/.bin/power-line-inspection')

    expect(run(program, ['--version'], folder)).toMatch(/^\d+\.\d+\.\d+$/)
    expect(run(program, ['--help'], folder)).toContain('backup')
    writeFileSync(join(folder, 'poles.csv'), 'line;kv;number;lat;lon\nRidge;138;007;40,5;-77,5\n')
    expect(run(program, ['preview-import', 'poles.csv'], folder)).toContain('Ridge,138,007,40.5')

    const serverUrl = await serve(program, folder)
    const page = await (await fetch(`${serverUrl}/repairs`, { headers: { accept: 'text/html' } })).text()
    const precached = [...(await (await fetch(`${serverUrl}/service-worker.js`)).text()).matchAll(/url:"(.+?)"/g)]
    expect(page).toContain('<script')
    expect(precached.length).toBeGreaterThan(5)
    for (const [, path] of precached) expect((await fetch(`${serverUrl}/${path}`)).status, path).toBe(200)

    expect(await (await fetch(`${serverUrl}/third-party-notices.txt`)).text()).toContain('\nreact-native ')
    expect(
      readFileSync(join(folder, 'node_modules/power-line-inspection/dist/server/third-party-notices.txt'), 'utf8')
    ).toContain('\nfastify ')

    const devices = []
    for (const role of ['inspector', 'tlc', 'lineman']) {
      const { account, token } = await createTestClient(serverUrl).call('POST', '/sample/enter', { role })
      devices.push(await createDevice({ clock: Date.now, newId, serverUrl, user: { ...account, token } }))
    }
    const [inspector, tlc, lineman] = devices
    const act = (device, type, input) =>
      device
        .sync()
        .then(() => device.workspace.issue(type, input(device.workspace.records)))
        .finally(device.sync)
    const id = await act(inspector, 'submitInspection', records => inspectionOf(records, records.all('poles')[0]))
    const repair = records => records.all('repairs').find(each => each.id.startsWith(id))
    await act(tlc, 'assignRepairs', records => ({ assigneeId: lineman.user.id, moves: [moveOn(repair(records))] }))
    await act(lineman, 'startRepair', records => moveOn(repair(records)))
    await act(lineman, 'completeRepair', records => ({
      ...moveOn(repair(records)),
      note: '',
      photos: [lineman.newPhoto()]
    }))
    await act(tlc, 'verifyRepair', records => moveOn(repair(records)))
    await inspector.sync()

    const { assetLat, assetLon, donePhotoIds, status } = repair(inspector.workspace.records)
    const asLineman = createTestClient(serverUrl, lineman.token)
    expect(status).toBe('verified')
    expect((await asLineman.send('GET', `/photos/${donePhotoIds[0]}/thumbnail`)).status).toBe(200)
    expect(await asLineman.call('GET', `/route?from=40.89,-77.6&to=${assetLat},${assetLon}`)).toMatchObject({
      isEstimate: false
    })
  }
)
