import './native/install'

import { startClock, stopClock } from './clock'
import { failOnFaults } from './faults'
import { kill } from './lifeCycle'
import { resetNetwork, SERVER_URL } from './network/link'
import { discardPhones } from './phone'

// React's development build takes a stack trace for each of the first 10,000 elements in a second, only to name owners
// in its warnings. That is a tenth of a run.
const { __CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE: react } = require('react')
Object.defineProperty(react, 'recentlyCreatedOwnerStacks', { get: () => Infinity, set() {} })

beforeEach(() => {
  process.env.EXPO_PUBLIC_SERVER_URL = SERVER_URL
  startClock()
})

afterEach(async () => {
  await kill()
  stopClock()
  discardPhones()
  resetNetwork()
  failOnFaults()
})
