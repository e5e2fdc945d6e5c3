/** What to draw: `base` without the items in `hiddenIds`, and `changed` over it. */
export type Patched<T> = { base: readonly T[]; changed: T[]; hiddenIds: string[] }

/**
 * MapLibre takes a source's data only whole, so one changed pin would resend all 7,400 of a large company: 1.2 MB of
 * JSON (docs/performance.md). In place of that, `base` stays the list that was sent, and what differs from it goes into
 * a second, small source. Once more than `limit` items differ, the whole list becomes the new base.
 */
export function createPatcher<T extends { id: string }>(isSame: (a: T, b: T) => boolean, limit: number) {
  let base: readonly T[] = []
  let sentById = new Map<string, T>()

  return (items: readonly T[]): Patched<T> => {
    const changed: T[] = []
    const hiddenIds: string[] = []
    let keptCount = 0
    for (const item of items) {
      const sent = sentById.get(item.id)
      if (sent) keptCount++
      if (sent && (sent === item || isSame(sent, item))) continue
      changed.push(item)
      if (sent) hiddenIds.push(item.id)
    }
    const goneCount = sentById.size - keptCount

    if (changed.length + goneCount > Math.min(limit, base.length / 2)) {
      base = items
      sentById = new Map()
      for (const item of items) sentById.set(item.id, item)

      return { base, changed: [], hiddenIds: [] }
    }

    if (goneCount > 0) {
      const present = new Set(items.map(item => item.id))
      hiddenIds.push(...[...sentById.keys()].filter(id => !present.has(id)))
    }

    return { base, changed, hiddenIds }
  }
}
