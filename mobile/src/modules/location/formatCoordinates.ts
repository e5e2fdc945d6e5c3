import type { Point } from '@pli/domain/location/geo'

/** "40.86800, -77.58500": to about a metre. */
export function formatCoordinates({ lat, lon }: Point): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`
}
