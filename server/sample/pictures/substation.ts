import { blob, repeat, shape, stroke } from './shapes'

function transformer(x: number): string {
  const bushing = (at: number) => repeat(8, index => blob(at, 590 - index * 9, 11 - index * 0.6, 4, 'url(#disc)'))

  return [
    shape(`M${x} 595h190v150h-190z`, '#8d989e'),
    repeat(11, index => stroke(`M${x + 20 + index * 15} 620v105`, '#616c73', 6)),
    repeat(3, index => stroke(`M${x + 40 + index * 55} 525V400`, '#3b4046', 2) + bushing(x + 40 + index * 55))
  ].join('')
}

/** A yard behind its chain-link fence, with a hole or a new panel. */
export function substation(isRepaired: boolean): string {
  const hole = 'M520 850l15 -110l50 -60l60 40l40 130z'
  const mesh = repeat(76, index => stroke(`M${index * 20 - 300} 550l300 300m0 -300l-300 300`, '#c9cfd2', 1.3))

  return [
    shape('M0 730h1200v170H0z', '#a29e94'),
    stroke('M260 740V380h680v360M260 405h680', '#7b858b', 8),
    repeat(17, index => stroke(`M${260 + index * 40} 380l20 25l20 -25`, '#7b858b', 3)),
    transformer(330) + transformer(690),
    `<clipPath id="intact"><path clip-rule="evenodd" d="M0 550h1200v300H0z${isRepaired ? '' : hole}"/></clipPath>`,
    `<g clip-path="url(#intact)">${mesh}</g>`,
    isRepaired ? '<path d="M450 550h300v300H450z" fill="#fff" opacity=".2"/>' : stroke(hole.slice(0, -1), '#4b5155', 4),
    repeat(4, index => stroke(`M${150 + index * 300} 855V505`, '#6d7378', 9)),
    stroke('M0 550h1200M0 530h1200M0 512h1200', '#6d7378', 2.5),
    shape('M790 620h90v64h-90z', '#f4f4f0') +
      shape('M794 624h82v18h-82z', '#c8161d') +
      shape('M838 646l-13 18h9l-4 16l15 -21h-9z', '#222')
  ].join('')
}
