import { expect, type Page } from '@playwright/test'

// Asks MapLibre what it has drawn on the visible map, since a canvas has no elements to find.

function surface(page: Page) {
  return page.getByTestId('map-surface').filter({ visible: true }).last()
}

/** The properties of what these layers show now, once each, with the first coordinate's place on the screen. */
export function renderedOn(page: Page, layers: string[]) {
  return surface(page).evaluate(({ maplibre: map }, wanted) => {
    const present = wanted.filter(layer => map?.getLayer(layer))
    if (present.length === 0) return []
    const features = map.queryRenderedFeatures({ layers: present })
    const distinct = new Map(features.map(feature => [JSON.stringify(feature.properties), feature]))

    return [...distinct.values()].map(({ geometry, layer, properties }) => {
      const { x, y } = map.project([geometry.coordinates].flat(3).slice(0, 2))

      return { ...properties, colour: layer.paint['circle-color']?.toString(), x, y }
    })
  }, layers)
}

/** `{ id, kind, rating, colour, x, y }` of each pin in view. Use it with `expect.poll`. */
export function renderedPins(page: Page) {
  return renderedOn(page, ['poles', 'changed-poles', 'pins', 'changed-pins'])
}

export async function expectPinRating(page: Page, id: string, rating: string) {
  const ratings = async () => (await renderedPins(page)).filter(pin => pin.id === id).map(pin => pin.rating)

  await expect.poll(ratings).toEqual([rating])
}

/** Waits for exactly this many pins, with a line's path passing under each of them. */
export async function expectPinsJoined(page: Page, count: number) {
  async function joined() {
    return surface(page).evaluate(
      ({ maplibre: map }, pins) =>
        pins.map(({ x, y }) => map.queryRenderedFeatures([x, y], { layers: ['paths', 'changed-paths'] }).length > 0),
      await renderedPins(page)
    )
  }

  await expect.poll(joined).toEqual(Array(count).fill(true))
}

/** Taps the canvas where the pin is drawn. */
export async function tapPin(page: Page, id: string) {
  await expect.poll(async () => (await renderedPins(page)).some(pin => pin.id === id)).toBe(true)
  await expect.poll(() => surface(page).evaluate(({ maplibre: map }) => map.isMoving())).toBe(false)
  const { x, y } = (await renderedPins(page)).find(pin => pin.id === id)

  await surface(page).click({ position: { x, y } })
}
