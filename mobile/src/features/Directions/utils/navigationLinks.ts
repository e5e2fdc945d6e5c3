import type { Point } from '@pli/domain/location/geo'

/** "40.868000,-77.585000", with no exponent however small the number. */
export function coordinatePair({ lat, lon }: Point): string {
  return `${lat.toFixed(6)},${lon.toFixed(6)}`
}

/** Only the destination is handed over: the navigation app has its own permission to locate the user. */
export function navigationLink(to: Point, isApple: boolean): string {
  const pair = coordinatePair(to)

  return isApple ? `https://maps.apple.com/?daddr=${pair}&dirflg=d` : `geo:${pair}?q=${pair}`
}
