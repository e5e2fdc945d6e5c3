import fc from 'fast-check'
import { expect, test } from 'vitest'

import { foundCompany } from '../../__tests__/company'
import { LIMITS } from '../../api/limits'
import { assetRefOf } from '../assetRef'
import { issueImport } from '../importing/issueImport'
import { countChanges, planImport } from '../importing/planImport'
import { polesOfLine } from '../poleRules'

/** Towers stand about 220 m apart, and are known here by their place in that row. */
const latOf = tower => 45 + tower / 500
const towerOf = lat => Math.round((lat - 45) * 500)
const numbered = towers => towers.map(tower => [tower, tower])
const range = length => Array.from({ length }, (_, index) => index + 1)

function setUp() {
  const { all, records, run } = foundCompany()
  const lineOf = name => all('lines').find(line => line.name === name)
  const poles = (name = 'Crest') => polesOfLine(records, lineOf(name).id)

  /** Each row is a number, a tower and perhaps an id. A null number says that the file has none. */
  function plan(rows, { name = 'Crest', substations = [], ticked = [], twins = {} } = {}) {
    const line = {
      ids: rows.map(row => row[2] ?? ''),
      name,
      poles: rows.map(([number, tower], index) => [String(number ?? index + 1), latOf(tower), 9]),
      voltageKv: 110
    }
    const columns = { number: rows[0]?.[0] === null ? '' : 'No' }

    return planImport(
      { ...records, all },
      { columns, lines: rows.length > 0 ? [line] : [], overrulings: [], substations },
      { name: '', ticked: new Set(ticked), twins }
    )
  }

  async function load(rows, options?) {
    const planned = plan(rows, options)
    await issueImport((type, input) => Promise.resolve(run('tlc', type, input)), planned, NaN)
    // The preview's map is of this path.
    for (const { name, path } of planned.lines) {
      expect(poles(name).map(pole => [pole.number, pole.lat])).toEqual(path.map(pole => [pole.label, pole.lat]))
    }

    return planned
  }

  function reportAt(pole) {
    const assets = [assetRefOf(records, 'pole', pole.id)]
    run('inspector', 'reportHazard', { assets, description: '', photos: [], severity: 'critical', type: 'washout' })
  }

  const shown = () =>
    poles()
      .map(pole => `${pole.number}@${towerOf(pole.lat)}`)
      .join(' ')

  return {
    addLine: name => run('tlc', 'createLine', { ...lineOf('Ridge'), name }),
    all,
    load,
    plan,
    poles,
    reportAt,
    shown
  }
}

test.each([
  [
    'corrects a number',
    [
      [1, 1],
      [113, 2],
      [3, 3]
    ],
    numbered([1, 2, 3]),
    '1@1 2@2 3@3',
    1
  ],
  ['corrects the order', numbered([1, 4, 2, 5, 3]), numbered(range(5)), '1@1 2@2 3@3 4@4 5@5', 2],
  ['drops a row', numbered([1, 2, 3]), numbered([1, 3]), '1@1 2@2 3@3', 0],
  ['holds a part of the line', numbered([1, 3, 6, 9]), numbered([2, 3, 4, 6, 7]), '1@1 2@2 3@3 4@4 6@6 7@7 9@9', 3],
  [
    'has no numbers, and inserts a tower',
    [
      [null, 1],
      [null, 3],
      [null, 4]
    ],
    range(5).map(at => [null, at]),
    '1@1 1A@2 2@3 3@4 4@5',
    2
  ],
  [
    'has no numbers, and corrects a place',
    [
      [null, 1],
      [null, 9],
      [null, 3]
    ],
    range(3).map(at => [null, at]),
    '1@1 2@2 3@3',
    1
  ],
  [
    "gives a missing pole's number to the next",
    numbered([1, 2, 3]),
    [
      [1, 1],
      [2, 3]
    ],
    '1@1 2 (old)@2 2@3',
    2
  ],
  [
    'moves and renumbers a pole that has an id',
    [
      [1, 1, 'a'],
      [2, 2, 'b']
    ],
    [
      [1, 1, 'a'],
      [7, 5, 'B']
    ],
    '1@1 7@5',
    1
  ]
])('a second file that %s', async (_, first, second, result, changeCount) => {
  const { load, plan, shown } = setUp()
  await load(first)

  expect(countChanges(await load(second))).toBe(changeCount)
  expect(shown()).toBe(result)
  expect(countChanges(plan(second))).toBe(0)
})

test('a new survey, some metres off and renumbered, finds the same towers', async () => {
  const { load, poles, reportAt } = setUp()
  await load(numbered(range(4)))
  const before = poles()
  before.forEach(reportAt)
  await load(range(4).map(tower => [tower + 1, tower + 0.05]))

  expect(poles()).toMatchObject(before.map(({ id }, index) => ({ id, number: String(index + 2) })))
})

test('any renumbering, insertion or removal leaves each repair at its tower', async () => {
  const towers = fc.subarray(range(12), { minLength: 1 })
  const file = fc
    .tuple(towers, fc.option(fc.shuffledSubarray(range(12), { minLength: 12 }), { freq: 3 }))
    .map(([present, numbers]) => present.map((tower, index) => [numbers?.[index] ?? null, tower]))

  await fc.assert(
    fc.asyncProperty(file, file, towers, fc.boolean(), async (first, second, damaged, deletesMissing) => {
      const { all, load, plan, poles, reportAt } = setUp()
      await load(first)
      poles()
        .filter(pole => damaged.includes(towerOf(pole.lat)))
        .forEach(reportAt)
      const placesOf = () =>
        all('repairs').map(({ assetId, assetLat }) => [
          assetId,
          assetLat,
          all('poles').find(pole => pole.id === assetId).lat
        ])
      const before = placesOf()
      const ticked = deletesMissing ? plan(second).lines[0].missing.map(pole => `delete ${pole.id}`) : []
      const { doubted } = (await load(second, { ticked })).lines[0]

      expect(placesOf()).toEqual(before)
      const expected = second
        .map(row => row[1])
        .filter(tower => !doubted.some(({ place }) => towerOf(place.lat) === tower))
      expect(
        poles()
          .map(pole => towerOf(pole.lat))
          .filter(tower => expected.includes(tower))
      ).toEqual(expected)
    }),
    { numRuns: 500, seed: 1 }
  )
})

test('a line that is too long for one command is renumbered, reversed and filled in', async () => {
  const { load, poles } = setUp()
  const towers = range(2 * LIMITS.polesPerRevision + 20)
  await load(numbered(towers.filter(tower => tower % 2)))
  await load(towers.map(tower => [tower + 2, tower]).reverse())

  expect(poles().map(pole => Number(pole.number))).toEqual(towers.map(tower => tower + 2).reverse())
})

test('so is one whose numbers now count from its other end', async () => {
  const { load, poles } = setUp()
  const towers = range(LIMITS.polesPerRevision + 20)
  await load(numbered(towers))
  await load(towers.map(tower => [towers.length + 1 - tower, tower]))

  expect(poles().map(pole => Number(pole.number))).toEqual(towers.toReversed())
})

test("a line of another name on the same towers is a question, and two of one name are the user's to mend", async () => {
  const { addLine, all, load, plan } = setUp()
  const rows = numbered(range(4))
  await load(rows)
  const { twin } = plan(rows, { name: 'Summit' }).lines[0]

  expect(twin).toMatchObject({ answer: undefined, line: { name: 'Crest' } })
  expect(countChanges(plan(rows, { name: 'Summit', twins: { [twin.key]: 'stored-name' } }))).toBe(0)
  expect(plan(numbered([4, 5, 6, 7]), { name: 'Summit' }).lines[0].twin).toBeUndefined()
  await load(rows, { name: 'Summit', twins: { [twin.key]: 'another' } })
  expect(all('lines').map(line => line.name)).toEqual(['Ridge', 'Crest', 'Summit'])
  expect(plan(rows, { name: 'Summit' }).lines[0]).toMatchObject({ twin: undefined, unchangedCount: 4 })
  addLine('crest')
  expect(plan(rows).obstacle).toMatch(/Two of your lines/)
})

test('substations are renamed where they stand, and moved by their name', async () => {
  const { all, load } = setUp()
  await load([], {
    substations: [
      ['Nort', 41, 9],
      ['South', 40, 9],
      ['West', 40, 8]
    ]
  })
  const { substations } = await load([], {
    substations: [
      ['North', 41, 9],
      ['south', 39, 9]
    ]
  })

  expect(all('substations').map(({ lat, name }) => [name, lat])).toEqual([
    ['North', 41],
    ['South', 39],
    ['West', 40]
  ])
  expect(substations.missing).toMatchObject([{ label: 'West' }])
})
