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
