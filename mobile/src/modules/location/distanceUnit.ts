import { deviceRegion } from '@device/region'

import type { DistanceUnit } from './formatDistance'

const MILE_REGIONS = new Set(['AS', 'GB', 'GU', 'LR', 'MM', 'MP', 'PR', 'US', 'VI'])

export function distanceUnit(): DistanceUnit {
  return MILE_REGIONS.has(deviceRegion() ?? '') ? 'mi' : 'km'
}
