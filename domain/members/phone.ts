import { getCountryCallingCode, isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max'

/**
 * The E.164 form of a number as someone in that country would type it, or null if it is not valid there. Regions that
 * share a dialing code also share ranges of numbers, so the code is compared and not the region.
 */
export function toE164(typed: string, countryCode: string): string | null {
  if (!isSupportedCountry(countryCode)) return null
  const number = parsePhoneNumberFromString(typed, { defaultCountry: countryCode, extract: false })
  if (!number?.isValid() || number.countryCallingCode !== getCountryCallingCode(countryCode)) return null

  return number.number
}

export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164
}

/** Without the dialing code, for a field that shows that apart. */
export function formatNational(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatNational() ?? e164
}
