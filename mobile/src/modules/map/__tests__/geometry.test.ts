import { unbroken } from '../features'
import { createPatcher } from '../patching'
import { pinUnderFinger, pointsInView, viewpointOver, viewpointRevealing } from '../viewport'

const PHONE = { width: 390, height: 700 }
const pinAt = (id, lat, lon, rating = 'ok') => ({ id, lat, lon, rating })

describe('framing', () => {
  it.each([
    ['a line', [pinAt('a', 49.95, 11.54), pinAt('b', 50.05, 11.6)], 10],
    ['one pole', [pinAt('a', -33.9, 151.2)], 16],
    ['a line across the date line', [pinAt('a', -16.8, 179.95), pinAt('b', -16.7, -179.95)], 10]
  ])('shows all of %s, from close by', (_, pins, leastZoom) => {
    const viewpoint = viewpointOver(pins, PHONE)

    expect(pointsInView(pins, viewpoint, PHONE)).toEqual(pins)
    expect(viewpoint.zoom).toBeGreaterThanOrEqual(leastZoom)
    expect(viewpoint.zoom).toBeLessThanOrEqual(16)
  })

  it('draws a path the short way over the date line', () => {
    expect(unbroken([pinAt('a', 1, 179), pinAt('b', 2, -179)]).map(([lon]) => lon)).toEqual([179, 181])
  })

  it('pans only for a pin that a sheet would cover', () => {
    const viewpoint = { centre: { lat: 50, lon: 11 }, zoom: 14 }

    expect(viewpointRevealing({ lat: 50.005, lon: 11 }, viewpoint, PHONE)).toBeUndefined()
    expect(viewpointRevealing({ lat: 49.995, lon: 11 }, viewpoint, PHONE).centre.lat).toBeLessThan(49.995)
  })
})

describe('a tap', () => {
  const pins = [pinAt('healthy', 50, 11), pinAt('critical', 50, 11.003, 'critical')]

  it('hits the pin near it, and none that is out of reach', () => {
    expect(pinUnderFinger(pins, { lat: 50, lon: 11.0004 }, 15).id).toBe('healthy')
    expect(pinUnderFinger(pins, { lat: 50, lon: 11.0015 }, 15)).toBeUndefined()
  })

  it('hits the worse pin where it covers the other', () => {
    expect(pinUnderFinger(pins, { lat: 50, lon: 11 }, 10).id).toBe('critical')
  })
})

it('always shows exactly the latest items, however they change', () => {
  const patch = createPatcher((a, b) => a.value === b.value, 5)
  let items = Array.from({ length: 40 }, (_, index) => ({ id: `item ${index}`, value: 0 }))
  const bases = new Set()

  for (let step = 1; step <= 60; step++) {
    const index = (step * 7) % items.length
    if (step % 3 === 0) items = items.filter((_, at) => at !== index)
    else if (step % 3 === 1) items = [...items, { id: `new ${step}`, value: 0 }]
    else items = items.map((item, at) => ({ ...item, value: at === index ? step : item.value }))
    const { base, changed, hiddenIds } = patch(items)
    const shown = [...base.filter(item => !hiddenIds.includes(item.id)), ...changed]
    bases.add(base)

    expect(shown.map(item => JSON.stringify(item)).sort()).toEqual(items.map(item => JSON.stringify(item)).sort())
  }
  expect(bases.size).toBeLessThanOrEqual(11)
})
