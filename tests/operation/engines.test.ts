import { execFileSync } from 'node:child_process'

import { expect, test } from 'vitest'

import { dependencies, engines } from '../../package.json'

/** These ask for Node 22, but the other tests run them on Node 20. */
const CAUTIOUS = new Set(['@mapbox/jsonlint-lines-primitives', 'content-disposition', 'cookie'])

const lowest = engines.node.match(/\d+\.\d+\.\d+/g)

test.each(lowest)('every installed package accepts Node %s', version => {
  const selector = `:attr(engines, [node]):not(.optional):not(:semver(${version}, :attr(engines, [node])))`
  const refusing = JSON.parse(execFileSync('npm', ['query', selector], { encoding: 'utf8', maxBuffer: 1e8 }))
  const names = refusing.map(each => each.name)

  expect(names.filter(name => !(version.startsWith('20.') && CAUTIOUS.has(name)))).toEqual([])
})

// Its later releases still accept Node 20, but have no binary for it, so installing them needs a compiler.
test('better-sqlite3 is a release that has a binary for the oldest Node', () => {
  expect([lowest[0], dependencies['better-sqlite3']]).toEqual([expect.stringMatching(/^20\./), '12.9.0'])
})
