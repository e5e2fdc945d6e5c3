import { describe, expect, it } from 'vitest'

import { toE164 } from '../../members/phone'
import { errorEntrySchema } from '../diagnostics'

describe('phone numbers', () => {
  it.each([
    ['(201) 555-0123', 'US', '+12015550123'],
    ['07400 123456', 'GB', '+447400123456'],
    ['+49 30 123456', 'DE', '+4930123456'],
    ['02 1234 5678', 'IT', '+390212345678'],
    ['506 234 5678', 'US', '+15062345678'],
    ['555-0123', 'US', null],
    ['+447400123456', 'US', null],
    ['call 201 555 0123', 'US', null],
    ['201 555 0123', 'ZZ', null],
    ['', 'US', null]
  ])('%s in %s is %s', (typed, country, expected) => {
    expect(toE164(typed, country)).toBe(expected)
  })
})

describe('an error report', () => {
  const scrub = message => errorEntrySchema.shape.message.parse(message)

  it.each([
    ['Bad point {"lat":49.9566606,"lon":-11.5482809}', 'Bad point {"lat":…,"lon":…}'],
    ['Cannot read 49,9566606', 'Cannot read …'],
    [`Cannot read 44°28'33.1"N`, 'Cannot read …'],
    ['GET /route?from=49.9,11.5&to=50,11 failed', 'GET /route… failed'],
    ['GET /tiles/14/8717/5559 failed', 'GET /tiles/… failed'],
    ['No crew.a@example.com or +1 201 555 0123', 'No … or …'],
    ['at save (index.bundle:1:204518)', 'at save (index.bundle:1:204518)']
  ])('holds %s as %s', (message, expected) => {
    expect(scrub(message)).toBe(expected)
  })

  it('is cut to length', () => {
    expect(scrub('x'.repeat(1e6))).toHaveLength(300)
  })
})
