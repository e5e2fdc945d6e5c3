import { deviceRegion } from '@device/region'
import { foldText } from '@pli/domain/text'
import names from 'countries-list/minimal/countries.en.min.json'
import { getCountries, getCountryCallingCode } from 'libphonenumber-js/max'

export type Country = { code: string; dialingCode: string; name: string; searchName: string }

const COUNTRIES: Country[] = getCountries()
  .map(code => ({
    code,
    dialingCode: `+${getCountryCallingCode(code)}`,
    name: names[code],
    searchName: foldText(names[code])
  }))
  .sort((one, other) => (one.searchName < other.searchName ? -1 : 1))

export function findCountry(code: string | null): Country {
  return COUNTRIES.find(country => country.code === code) ?? findCountry('US')
}

export function deviceCountry(): Country {
  return findCountry(deviceRegion())
}

/** By name, two-letter code or dialing code, with the closest matches first. With no search, `first` leads. */
export function searchCountries(search: string, first: string): Country[] {
  const wanted = foldText(search.trim())
  const dialed = `+${wanted.replace(/^(\+|00)/, '')}`
  const tests: ((country: Country) => boolean)[] = [
    ({ code, dialingCode }) => (wanted ? code.toLowerCase() === wanted || dialingCode === dialed : code === first),
    ({ searchName }) => searchName.startsWith(wanted),
    ({ dialingCode, searchName }) => searchName.includes(wanted) || dialingCode.startsWith(dialed)
  ]

  return [...new Set(tests.flatMap(test => COUNTRIES.filter(test)))]
}
