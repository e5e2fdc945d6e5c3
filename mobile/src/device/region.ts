import type { Zone } from '@pli/domain/repairs/reports/localTime'
import { getCalendars, getLocales } from 'expo-localization'

/** The device's two-letter region, such as US. */
export function deviceRegion(): string | null {
  return getLocales()[0].regionCode
}

/** Whether the user's region writes one and a half as 1,5. */
export function hasDecimalComma(): boolean {
  return getLocales()[0].decimalSeparator === ','
}

/** The device's time zone, with its offset from UTC at any time. */
export function deviceZone(): Zone {
  return { name: getCalendars()[0].timeZone ?? '', offsetAt: at => -new Date(at).getTimezoneOffset() }
}
