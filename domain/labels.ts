/** A table by the values of an enum that also answers for a value from a newer release, which the types cannot show. */
export function withFallback<K extends string, V>(table: Record<K, V>, fallback: (value: string) => V): Record<K, V> {
  return new Proxy(table, {
    get: (known, key) => (typeof key === 'symbol' || key in known ? Reflect.get(known, key) : fallback(key))
  })
}

/** A value that this release does not know reads as its own name: `high_wind` as "High wind". */
export function defineLabels<K extends string>(labels: Record<K, string>): Record<K, string> {
  return withFallback(labels, value => value.charAt(0).toUpperCase() + value.slice(1).replaceAll('_', ' '))
}
