import { getLocales } from 'expo-localization'

/** The device's two-letter region, such as US. */
export function deviceRegion(): string | null {
  return getLocales()[0].regionCode
}
