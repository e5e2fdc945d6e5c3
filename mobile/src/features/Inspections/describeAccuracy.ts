import { formatDistance, type DistanceUnit } from '@modules/location/formatDistance'

/** "±4 m", or nothing where the receiver gave no accuracy. */
export function describeAccuracy(accuracyM: number | null, unit: DistanceUnit): string {
  return accuracyM === null ? '' : `±${formatDistance(accuracyM, unit)}`
}
