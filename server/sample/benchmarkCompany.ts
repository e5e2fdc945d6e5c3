import { CHECKLISTS } from '@pli/domain/inspections/checklists'
import { DAY } from '@pli/domain/time'

import { buildAssets } from './buildAssets'
import { inspect } from './inspect'
import { createScript, type Script } from './script'
import { latticeTerritory } from './territory'
import { workOnRepair, type RepairHistory } from './workOnRepair'

/** Each inspection is of a pole, so it has six findings, and one of them opens a repair. */
export const COMPANY_SIZES = {
  large: { inspections: 10_000, inspectors: 10, lines: 200, workers: 20 },
  usual: { inspections: 1000, inspectors: 3, lines: 20, workers: 6 }
} as const

export type CompanySize = keyof typeof COMPANY_SIZES

const POLES_PER_LINE = 250
const SEASON = 60 * DAY
const HISTORY_MIX: readonly RepairHistory[] = [
  ...(['open', 'unseen', 'verified'] as const).flatMap(history => [history, history, history, history]),
  ...(['started', 'started', 'done', 'done', 'discussed', 'awaitingParts', 'sentBack'] as const)
]

/** A company of a stated size, without pictures. The same seed gives the same ids. */
export function benchmarkCompany(size: CompanySize, seed = 1, now = Date.now()): Script {
  const counts = COMPANY_SIZES[size]
  const script = createScript({
    hasPictures: false,
    name: `Benchmark Power (${size})`,
    now,
    seed: seed * 1000 + counts.lines
  })
  const { addPerson, random } = script
  const coordinator = addPerson('tlc', 'Coordinator')
  const inspectors = Array.from({ length: counts.inspectors }, () => addPerson('inspector', 'Inspector'))
  const workers = Array.from({ length: counts.workers }, (_, index) =>
    index % 2
      ? addPerson('contractor', 'Contractor', `Contract crew ${(index % 3) + 1}`)
      : addPerson('lineman', 'Lineman', `Crew ${(index % 3) + 1}`)
  )
  const { lines } = buildAssets(script, latticeTerritory(random, counts.lines, POLES_PER_LINE), coordinator, inspectors)

  for (let index = 0; index < counts.inspections; index++) {
    const { inspector, poles } = lines[Math.floor((index / counts.inspections) * lines.length)]!
    const at = now - SEASON * (1 - index / counts.inspections)
    const severity = random.between(0, 1) < 0.15 ? 'critical' : 'major'
    const repair = inspect(script, inspector, random.pick(poles), at, { item: random.pick(CHECKLISTS.pole), severity })
    workOnRepair(script, repair!, random.pick(HISTORY_MIX), coordinator, random.pick(workers))
  }

  return script
}
