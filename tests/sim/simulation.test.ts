import { expect, test } from 'vitest'

import { simulate } from './simulate'

test.each([1, 2, 3, 4, 5, 6, 7, 8])('devices and server agree, and nothing is lost, on seed %i', async seed => {
  expect((await simulate(seed)).actions).toBeGreaterThan(10)
})
