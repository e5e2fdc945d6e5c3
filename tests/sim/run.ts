import { parseArgs } from 'node:util'

import { simulate } from './simulate'

const { values } = parseArgs({
  options: { from: { default: '1', type: 'string' }, seeds: { default: '50', type: 'string' } }
})
const [from, seeds] = [Number(values.from), Number(values.seeds)]
if (!Number.isInteger(from) || !Number.isInteger(seeds) || seeds < 1) {
  console.error('Usage: npm run test:sim -- [--seeds N] [--from SEED]')
  process.exit(2)
}

const totals = {}
let failed = 0
for (let seed = from; seed < from + seeds; seed++) {
  try {
    for (const [name, count] of Object.entries(await simulate(seed))) totals[name] = (totals[name] ?? 0) + count
  } catch (error) {
    failed++
    console.error(error.message, '\n', error.cause ?? error)
  }
}

console.log(totals)
console.log(`${seeds - failed} passed, ${failed} failed`)
process.exitCode = failed > 0 ? 1 : 0
