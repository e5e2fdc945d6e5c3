import './native/install'

import { startClock, stopClock } from './clock'
import { failOnFaults } from './faults'
import { kill } from './lifeCycle'
import { resetNetwork, SERVER_URL } from './network/link'
import { discardPhones } from './phone'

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
