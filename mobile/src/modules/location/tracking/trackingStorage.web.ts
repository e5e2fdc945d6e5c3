const PREFIX = 'tracking/'

export function readTrackingValue(key: string): string | undefined {
  return localStorage.getItem(PREFIX + key) ?? undefined
}

export function writeTrackingValue(key: string, value: string): void {
  localStorage.setItem(PREFIX + key, value)
}

export function clearTrackingValues(): void {
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(PREFIX)) localStorage.removeItem(key)
  }
}

/** Another tab's change, so that turning off in one tab is not undone by the next. */
export function onTrackingValuesChanged(listener: () => void): void {
  window.addEventListener('storage', event => {
    if (event.key === null || event.key.startsWith(PREFIX)) listener()
  })
}

// A browser shows no notifications, so it keeps no places to announce.

export function readStoredPlaces(_key: string): string | undefined {
  return undefined
}

export function storePlaces(_key: string, _value: string): void {}

export function clearStoredPlaces(): void {}
