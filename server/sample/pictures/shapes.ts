import type { Random } from '../random'

const LEAVES = ['#24401f', '#2f5226', '#3d652d', '#4f7a36', '#679043']

export function stroke(path: string, colour: string, width: number, extra = ''): string {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" ${extra}/>`
}

export function shape(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`
}

export function blob(x: number, y: number, width: number, height: number, fill: string, opacity = 1): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${width}" ry="${height}" fill="${fill}" opacity="${opacity}"/>`
}

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('')
}

export function bolt(x: number, y: number): string {
  return `<rect x="${x - 5}" y="${y - 5}" width="10" height="10" fill="#8d9398"/>${blob(x, y, 2.8, 2.8, '#41464b')}`
}

/** Leaves get lighter towards the top of the crown. */
export function tree(random: Random, x: number, ground: number, height: number): string {
  const radius = height * 0.36
  const leaves = repeat(Math.round(height * 1.1), () => {
    const [angle, reach] = [random.between(0, 2 * Math.PI), Math.sqrt(random.between(0, 1)) * radius]
    const rise = Math.sin(angle) * reach
    const shade = LEAVES[Math.floor(random.between(0, 3) + rise / radius + 1)]!
    const size = random.between(4, 7 + height / 45)

    return blob(x + Math.cos(angle) * reach * 0.8, ground - height + radius - rise, size, size * 0.7, shade)
  })

  return stroke(`M${x} ${ground}q8 ${-height / 3} 0 ${-height * 0.7}`, '#3d3024', height / 28) + leaves
}
