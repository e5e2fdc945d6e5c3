import { hazardIdOf, repairIdOf } from '@pli/domain/ids'
import { CHECKLISTS } from '@pli/domain/inspections/checklists'
import type { RepairSeverity } from '@pli/domain/inspections/ratings'
import { DAY, HOUR, MINUTE } from '@pli/domain/time'

import { buildAssets, type BuiltLine } from './buildAssets'
import type { DefectItem } from './defects'
import { FINDING_ROUND, inspect, type FoundRepair } from './inspect'
import { createScript, type Person, type Script } from './script'
import { sampleTerritory } from './territory'
import { workOnRepair, type RepairHistory } from './workOnRepair'

type Finding = [pole: number, item: DefectItem, severity: RepairSeverity, history: RepairHistory, worker?: number]
type Patrol = { daysAgo: number; findings: Finding[]; line: number; poles: [first: number, last: number] }

/** Workers count from 0: linemen A, B and C, then contractors A and B. */
const PATROLS: Patrol[] = [
  { daysAgo: 340, findings: [[17, 'insulators', 'major', 'verified', 1]], line: 0, poles: [15, 19] },
  { daysAgo: 170, findings: [[17, 'insulators', 'major', 'verified', 0]], line: 0, poles: [15, 19] },
  {
    daysAgo: 41,
    findings: [
      [4, 'grounding', 'major', 'verified', 2],
      [9, 'structure', 'major', 'awaitingParts', 1],
      [15, 'hardware', 'major', 'assigned', 0],
      [22, 'vegetation', 'major', 'started', 3],
      [26, 'crossarm', 'major', 'postponed', 2]
    ],
    line: 3,
    poles: [1, 30]
  },
  {
    daysAgo: 19,
    findings: [
      [6, 'crossarm', 'critical', 'verified', 0],
      [11, 'vegetation', 'major', 'redone', 3],
      [12, 'vegetation', 'major', 'sentBack', 3],
      [20, 'grounding', 'major', 'done', 1],
      [24, 'hardware', 'major', 'notDefect'],
      [27, 'insulators', 'major', 'awaitingOutage', 2],
      [28, 'crossarm', 'major', 'awaitingOutage', 2],
      [31, 'structure', 'major', 'moreDamage', 2]
    ],
    line: 1,
    poles: [1, 32]
  },
  {
    daysAgo: 6,
    findings: [
      [8, 'hardware', 'major', 'open'],
      [17, 'insulators', 'major', 'sentBack', 0],
      [23, 'structure', 'major', 'discussed', 0],
      [26, 'crossarm', 'major', 'doneLate', 1],
      [29, 'vegetation', 'major', 'assigned', 3],
      [33, 'grounding', 'major', 'crewJob', 1]
    ],
    line: 0,
    poles: [1, 36]
  },
  {
    daysAgo: 2,
    findings: [
      [5, 'crossarm', 'critical', 'done', 0],
      [13, 'structure', 'critical', 'open'],
      [16, 'hardware', 'major', 'regraded', 2],
      [18, 'vegetation', 'major', 'open'],
      [21, 'insulators', 'major', 'open']
    ],
    line: 2,
    poles: [1, 24]
  },
  {
    daysAgo: 0.3,
    findings: [
      [3, 'crossarm', 'critical', 'started', 0],
      [7, 'vegetation', 'critical', 'unseen', 3],
      [12, 'insulators', 'critical', 'open']
    ],
    line: 4,
    poles: [1, 14]
  }
]

const MINUTES_PER_POLE = 9

export const SAMPLE_NAME = 'Sample Power'

function reportStorm(script: Script, lines: readonly BuiltLine[]): FoundRepair[] {
  const { inspector, line } = lines[0]!
  const at = script.now - 4 * DAY
  const id = script.issue(FINDING_ROUND, inspector, at, 'reportHazard', {
    assets: lines.map(each => each.line),
    description: 'Storm left trees leaning into the right-of-way',
    photos: script.photograph(at, line, 'vegetation', false),
    severity: 'major',
    type: 'vegetation'
  })

  return lines.map((each, index) => ({
    asset: each.line,
    at,
    id: repairIdOf(hazardIdOf(id, index)),
    item: 'vegetation'
  }))
}

function reportMinorHazards(script: Script, { inspector, poles }: BuiltLine): void {
  const hazards = [
    { description: 'Hay bales stacked under the span', type: 'encroachment' },
    { description: 'Creek bank eroding 6 m from the base', type: 'washout' }
  ] as const
  hazards.forEach((hazard, index) => {
    const input = { ...hazard, assets: [poles[10 + index * 14]!], photos: [], severity: 'minor' as const }
    script.issue(FINDING_ROUND, inspector, script.now - (9 + index) * DAY, 'reportHazard', input)
  })
}

/** Two defects that were each found twice. One pair is merged, and the other waits for it. */
function reportRepeats(script: Script, { inspector, poles }: BuiltLine, coordinator: Person): void {
  const find = (pole: number, daysAgo: number) =>
    inspect(script, inspector, poles[pole - 1]!, script.now - daysAgo * DAY, { item: 'crossarm', severity: 'major' })!
  const [standing, duplicate] = [find(2, 8), find(2, 3)]
  script.issue(FINDING_ROUND + 1, coordinator, script.now - 2 * DAY, 'withdrawRepairs', {
    duplicateOfId: standing.id,
    note: '',
    reason: 'duplicate',
    repairIds: [duplicate.id]
  })
  for (const daysAgo of [8, 1]) find(9, daysAgo)
}

function noteAccess(script: Script, { poles }: BuiltLine, coordinator: Person): void {
  for (const pole of [17, 23]) {
    script.issue(FINDING_ROUND, coordinator, script.now - 5 * DAY, 'setAccessNote', {
      assetId: poles[pole - 1]!.assetId,
      assetType: 'pole',
      note: 'North gate. The key is at the farmhouse; close it behind you for the cattle.'
    })
  }
}

/** A small utility some way into its patrol season, with a repair in every state. Only its dates vary. */
export function sampleCompany(now: number): Script {
  const script = createScript({ hasPictures: true, name: SAMPLE_NAME, now, seed: 0 })
  const { addPerson, random } = script
  const coordinator = addPerson('tlc', 'Coordinator')
  const inspectors = [addPerson('inspector', 'Inspector'), addPerson('inspector', 'Inspector')]
  const workers = [
    ...['Crew 1', 'Crew 1', 'Crew 2'].map(crew => addPerson('lineman', 'Lineman', crew)),
    ...['Tree crew', 'Tree crew'].map(crew => addPerson('contractor', 'Contractor', crew))
  ]
  const { lines, substations } = buildAssets(script, sampleTerritory(), coordinator, inspectors)
  const follow = (repair: FoundRepair | undefined, history: RepairHistory, worker = 0) =>
    repair && workOnRepair(script, repair, history, coordinator, workers[worker]!, workers[2])

  for (const {
    daysAgo,
    findings,
    line,
    poles: [first, last]
  } of PATROLS) {
    const { inspector, poles } = lines[line]!
    for (let number = first; number <= last; number++) {
      const at = now - daysAgo * DAY + (number - first) * MINUTES_PER_POLE * MINUTE
      const blemish =
        random.between(0, 1) < 0.2 ? ({ item: random.pick(CHECKLISTS.pole), severity: 'minor' } as const) : undefined
      const find = findings.find(([pole]) => pole === number)
      const repair = inspect(
        script,
        inspector,
        poles[number - 1]!,
        at,
        find ? { item: find[1], severity: find[2] } : blemish
      )
      if (find) follow(repair, find[3], find[4])
    }
  }

  substations.forEach((site, index) => {
    const defect = index === 1 ? ({ item: 'fence', severity: 'major' } as const) : undefined
    follow(inspect(script, inspectors[0]!, site, now - 9 * DAY + index * HOUR, defect), 'assigned')
  })
  const { inspector, line } = lines[5]!
  follow(inspect(script, inspector, line, now - 12 * DAY, { item: 'conductor', severity: 'major' }), 'done', 2)
  const [cleared, clearing] = reportStorm(script, lines.slice(0, 3))
  follow(cleared, 'verified', 4)
  follow(clearing, 'started', 4)
  reportMinorHazards(script, lines[5]!)
  reportRepeats(script, lines[2]!, coordinator)
  noteAccess(script, lines[0]!, coordinator)

  return script
}
