import { COMMANDS } from '@pli/domain/sync/commands'
import { expect, test } from 'vitest'

import { simulate } from './simulate'
import { SIMULATED } from './subjects'

const SEEDS = { least: 8, most: 30 }

test('the simulation knows every command of the domain', () => {
  expect(Object.keys(SIMULATED).sort()).toEqual(Object.keys(COMMANDS).sort())
})

test('histories that apply every command end as the model says, with nothing lost', async () => {
  let neverApplied = Object.keys(COMMANDS)
  for (let seed = 1; seed <= (neverApplied.length > 0 ? SEEDS.most : SEEDS.least); seed++) {
    const tally = await simulate(seed)
    neverApplied = neverApplied.filter(type => !tally[type])
  }

  expect(neverApplied).toEqual([])
}, 600_000)
