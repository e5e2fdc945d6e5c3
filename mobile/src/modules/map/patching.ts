/** `base` stays the same object while `changed` overrides it. `hiddenIds` are those of `base` that no longer hold. */
export type Patched<T> = { base: readonly T[]; changed: T[]; hiddenIds: string[] }

/**
 * MapLibre takes a source's data only whole. So what differs from the large set that it already has goes into a second,
 * small source, until that has grown past `limit` and the two are merged.
 */
export function createPatcher<T extends { id: string }>(isSame: (a: T, b: T) => boolean, limit: number) {
  let base: readonly T[] = []
  let byId = new Map<string, T>()

  return (items: readonly T[]): Patched<T> => {
    const changed: T[] = []
    const hiddenIds: string[] = []
    let known = 0
    for (const item of items) {
      const sent = byId.get(item.id)
      if (sent) known++
      if (sent && (sent === item || isSame(sent, item))) continue
      changed.push(item)
      if (sent) hiddenIds.push(item.id)
    }
    const gone = byId.size - known

    if (changed.length + gone > Math.min(limit, base.length / 2)) {
      base = items
      byId = new Map()
      for (const item of items) byId.set(item.id, item)

      return { base, changed: [], hiddenIds: [] }
    }

    if (gone > 0) {
      const present = new Set(items.map(item => item.id))
      hiddenIds.push(...[...byId.keys()].filter(id => !present.has(id)))
    }

    return { base, changed, hiddenIds }
  }
}
