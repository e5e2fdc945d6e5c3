import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { expect, test } from '@playwright/test'
import { profileSchema } from '@pli/domain/api/accounts'
import { bearingDeg, distanceM } from '@pli/domain/location/geo'
import { formatNational, toE164 } from '@pli/domain/members/phone'
import Papa from 'papaparse'

function readVectors(name, options = {}) {
  const csv = readFileSync(join(process.env.FIELD_DATA, 'vectors', name), 'utf8')

  return Papa.parse(csv, { header: true, skipEmptyLines: true, ...options }).data
}

test("sign-up takes libphonenumber's example numbers and stores them in E.164", () => {
  const examples = readVectors('phone-examples.csv')
  const stored = ({ national_significant_number: phone, region }) =>
    profileSchema.safeParse({ countryCode: region, name: 'Inspector A', phone }).data?.phone
  const accepted = examples.filter(example => stored(example) === example.e164)

  expect(examples).toHaveLength(489)
  // The library's current metadata no longer holds this one number valid.
  expect(examples.filter(example => !accepted.includes(example))).toMatchObject([{ region: 'ZW', type: 'fixedLine' }])
  for (const { e164, region } of accepted) {
    // As the server reads the app's result again, and as the profile form shows it for editing.
    expect([toE164(e164, region), toE164(formatNational(e164), region)]).toEqual([e164, e164])
  }
})

test("distances and bearings match GeographicLib's pairs on a sphere", () => {
  const pairs = readVectors('geodesic-pairs.csv', { dynamicTyping: true })

  expect(pairs).toHaveLength(20)
  for (const pair of pairs) {
    const [from, to] = [
      { lat: pair.lat1, lon: pair.lon1 },
      { lat: pair.lat2, lon: pair.lon2 }
    ]
    expect(distanceM(from, to)).toBeCloseTo(pair.sphere_m_computed, 2)
    expect(bearingDeg(from, to)).toBeCloseTo(pair.sphere_bearing_computed, 5)
  }
})
