import type { DefectItem } from '../defects'
import type { Random } from '../random'
import { blob, bolt, repeat, shape, stroke, tree } from './shapes'

const STEEL = '#a3a9ad'
const WIRE = '#3b4046'
const COPPER = '#b8693a'
const CAVITY = '#1a120c'

/** One pole shows each kind of defect: `found` is the item that is broken, `fixed` the one that is new. */
type Condition = { fixed: DefectItem | null; found: DefectItem | null }

function phase(x: number, isBroken = false, isNew = false): string {
  const discs = repeat(7, index => {
    const y = 222 + index * 11
    const skirt =
      isBroken && index >= 2 && index <= 4 ? `l-7 5l5 1l3 -2l4 3l${index * 3 - 4} -3z` : 'q-15 2 -17 8h34q-2 -6 -17 -8'

    return blob(x, y - 1, 4, 3.5, STEEL) + shape(`M${x} ${y}${skirt}`, isNew ? 'url(#glass)' : 'url(#disc)')
  })

  return [
    stroke(`M${x} 204v100`, '#6d7378', 2.5),
    discs,
    isBroken ? blob(x + 2, 258, 7, 20, CAVITY, 0.35) : '',
    stroke(`M${x - 900} 130Q${x - 350} 330 ${x} 304Q${x + 300} 420 ${x + 800} 470`, WIRE, 2.6),
    stroke(`M${x - 11} 304l11 1l11 3`, STEEL, 6)
  ].join('')
}

function crossarm({ fixed, found }: Condition): string {
  const wood = fixed === 'crossarm' ? 'url(#new)' : 'url(#old)'
  const grain = (x: number) => stroke(`M${x} 190h70m20 5h90m-150 5h110`, '#3a3026', 0.6, 'opacity=".5"')
  const droop = found === 'crossarm' ? 'rotate(7 640 205)' : ''

  return [
    stroke('M600 310L490 200', STEEL, 5),
    stroke(found === 'hardware' ? 'M600 310L668 445' : 'M600 310L710 205', found === 'hardware' ? '#8a5a3a' : STEEL, 5),
    shape('M385 184h262v22H385z', wood) + grain(400) + phase(405) + phase(520),
    `<g transform="${droop}">${shape('M640 184h175v22H640z', wood)}${grain(630)}`,
    found === 'hardware' ? blob(710, 197, 3, 3, CAVITY) + blob(710, 201, 6, 5, '#8a4a22', 0.5) : bolt(710, 197),
    `${phase(790, found === 'insulators', fixed === 'insulators')}</g>`,
    found === 'crossarm' ? shape('M606 193l28 -3l5 -7h12l-6 9l45 9l-48 -3l-5 6l-3 -8z', CAVITY) : '',
    found === 'crossarm' ? stroke('M639 185l16 -6m-12 11l20 -3m-26 -2l-9 -5', '#dcc398', 1.6) : '',
    bolt(600, 195) + bolt(600, 310) + bolt(490, 197),
    fixed === 'hardware' ? blob(710, 197, 7, 7, '#e8ecee') + bolt(710, 197) : ''
  ].join('')
}

function cavities({ fixed, found }: Condition): string {
  const holes = (fill: string) => blob(598, 400, 8, 15, fill) + blob(604, 445, 5, 8, fill) + blob(594, 365, 4, 5, fill)
  if (found === 'structure') return blob(598, 402, 11, 20, '#c9a877') + holes(CAVITY)
  if (fixed !== 'structure') return ''

  return holes('#b9ad98') + repeat(22, row => stroke(`M584 ${350 + row * 5}l32 10m0 -10l-32 10`, '#d5dadd', 0.6))
}

function groundWire({ fixed, found }: Condition): string {
  if (found === 'grounding') return stroke('M608 110L611 735q2 20 20 26M612 842q0 -18 14 -30', COPPER, 2.4)

  return stroke('M608 110L612 842', COPPER, 2) + (fixed === 'grounding' ? stroke('M611 730l1 108', '#d9dcd8', 7) : '')
}

function surroundings(random: Random, { fixed, found }: Condition): string {
  const stump = (x: number) => shape(`M${x - 15} 815l3 -24h24l3 24z`, '#4a3a2a') + blob(x, 791, 12, 4, '#e3c58e')
  if (found === 'vegetation')
    return tree(random, 1040, 810, 440) + tree(random, 850, 820, 540) + tree(random, 300, 800, 260)
  if (fixed === 'vegetation') return blob(950, 820, 60, 12, '#c2a672') + stump(850) + stump(1040) + stump(300)
  if (found === 'conductor') return stroke('M850 325q14 -2 24 -20m-20 22q20 4 34 -6m-40 4q6 18 22 30', WIRE, 1)

  return fixed === 'conductor' ? stroke('M835 320l48 16', '#dfe3e6', 6) : ''
}

export function pole(random: Random, condition: Condition): string {
  return [
    blob(660, 843, 90, 6, '#26331a', 0.4),
    shape('M588 100h24l8 745h-40z', 'url(#pole)'),
    repeat(70, () =>
      stroke(
        `M${random.between(589, 611)} ${random.between(105, 780)}v${random.between(15, 60)}`,
        '#2c2118',
        0.6,
        'opacity=".45"'
      )
    ),
    shape('M588 690h16v24h-16z', '#e8c53a') + stroke('M592 696h8m-8 6h8m-8 6h8', '#222', 2),
    stroke('M0 10Q350 120 600 100Q900 220 1200 260', WIRE, 1.2),
    cavities(condition),
    groundWire(condition),
    crossarm(condition),
    surroundings(random, condition)
  ].join('')
}
