import { execSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { ROOT } from '../../scripts/run.js'
import { expect, test } from './support/fixtures'

const read = path => readFileSync(join(ROOT, path), 'utf8')

function expectListed(notices, folders) {
  const packages = folders.map(folder => JSON.parse(read(`${folder}/package.json`))).filter(each => !each.private)
  expect(packages.length).toBeGreaterThan(40)
  expect(
    packages.map(each => `${each.name} ${each.version}`).filter(name => !notices.includes(`=\n${name}\n`))
  ).toEqual([])
}

const query = selector =>
  JSON.parse(execSync(`npm query "${selector}"`, { cwd: ROOT, maxBuffer: 1e8 })).map(each => each.location)

test("the server's notices name all that npm installs with it, with the licences' texts", () => {
  const notices = read('dist/server/third-party-notices.txt')
  const installed = execSync('npm ls --all --omit=dev --parseable --workspaces=false', { cwd: ROOT, encoding: 'utf8' })

  expectListed(
    notices,
    installed
      .trim()
      .split('\n')
      .slice(1)
      .map(path => path.slice(ROOT.length))
  )
  expectListed(notices, query('#@pli/domain > *, #fastify *'))
  expect(notices).toContain(read('node_modules/fastify/LICENSE').trim())
  expect(notices).not.toContain('=\nvitest ')
})

test("the web app comes with the apps' notices", async ({ server }) => {
  const reply = await server.send('GET', '/third-party-notices.txt')
  const notices = await reply.text()

  expect(reply.headers.get('content-type')).toContain('text/plain')
  expectListed(notices, query('#@pli/mobile > .prod:not(.dev), #maplibre-gl *, #workbox-core'))
  expect(notices).toContain(read('mobile/assets/fonts/OFL.txt').trim())
  expect(notices).toContain(read('node_modules/maplibre-gl/LICENSE.txt').trim())
})
