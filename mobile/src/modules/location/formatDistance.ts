import { bearingDeg, compassPoint, distanceM, type Point } from '@pli/domain/location/geo'

export type DistanceUnit = 'km' | 'mi'

export const METRES_PER: Record<DistanceUnit, number> = { km: 1000, mi: 1609.344 }

const METRES_PER_FOOT = 0.3048

/** "85 m", "1.2 km", "14 km"; or "280 ft", "0.7 mi", "14 mi". */
export function formatDistance(metres: number, unit: DistanceUnit): string {
  if (unit === 'km' && Math.round(metres) < METRES_PER.km) return `${Math.round(metres)} m`
  const length = metres / METRES_PER[unit]
  if (length < 0.1) return `${Math.round(metres / METRES_PER_FOOT)} ft`

  return `${length < 9.95 ? length.toFixed(1) : Math.round(length)} ${unit}`
}

/** "1.2 km NE". */
export function formatOffset(from: Point, to: Point, unit: DistanceUnit): string {
  return `${formatDistance(distanceM(from, to), unit)} ${compassPoint(bearingDeg(from, to))}`
}
