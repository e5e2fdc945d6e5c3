import type { Random } from '../random'
import { blob, repeat, shape, stroke, tree } from './shapes'

const SKIES = [
  ['#4f8fd0', '#d5e6f2'],
  ['#7f98b0', '#e2e6e8'],
  ['#6aa3d8', '#f0ead8']
] as const
const GRASSES = ['#55702f', '#6f8a3c', '#8c9c4d', '#a8a45e']

function gradient(id: string, direction: 'across' | 'down', colours: readonly string[]): string {
  const stops = repeat(
    colours.length,
    index => `<stop offset="${index / (colours.length - 1)}" stop-color="${colours[index]}"/>`
  )

  return `<linearGradient id="${id}" ${direction === 'down' ? 'x2="0" y2="1"' : ''}>${stops}</linearGradient>`
}

/** The backdrop of every picture, 1200 by 900, and the fills that the rest uses. */
export function landscape(random: Random): string {
  return [
    gradient('sky', 'down', random.pick(SKIES)),
    gradient('field', 'down', ['#93a45c', '#5c7634']),
    gradient('pole', 'across', ['#54412f', '#96795a', '#6b543d', '#3a2c20']),
    gradient('old', 'down', ['#9a9184', '#756a5c', '#4f463b']),
    gradient('new', 'down', ['#e3c58e', '#c9a165', '#96733f']),
    gradient('disc', 'across', ['#4a2418', '#b4704f', '#5d2f1f', '#33170f']),
    gradient('glass', 'across', ['#6f8f96', '#eef6f6', '#93b1b5', '#57737a']),
    '<radialGradient id="cloud"><stop stop-color="#fff"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>',
    shape('M0 0h1200v720H0z', 'url(#sky)'),
    repeat(16, () =>
      blob(
        random.between(0, 1200),
        random.between(30, 560),
        random.between(90, 240),
        random.between(20, 55),
        'url(#cloud)',
        0.6
      )
    ),
    shape('M0 620q200 -70 430 -20t420 -20t350 10v140H0z', '#8ba3ad'),
    shape('M0 670q300 -50 600 -10t600 -20v100H0z', '#6d8a6c'),
    shape('M0 700h1200v200H0z', 'url(#field)'),
    repeat(26, index => tree(random, index * 48 + random.between(-20, 20), 712, random.between(35, 70))),
    repeat(900, () => {
      const blade = `M${random.between(0, 1200)} ${random.between(725, 900)}l${random.between(-4, 4)} ${random.between(-14, -5)}`

      return stroke(blade, random.pick(GRASSES), 1.2)
    })
  ].join('')
}
