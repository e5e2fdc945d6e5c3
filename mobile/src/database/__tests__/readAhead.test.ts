import { readAhead } from '../readAhead'

function start(loadedKinds) {
  const records = { get: jest.fn(), isLoaded: kind => loadedKinds.includes(kind), where: jest.fn() }

  return { records, stop: readAhead(records) }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('reads each bucket of the kinds that have arrived, after the first screen', () => {
  const { records } = start(['poles'])
  expect(records.get).not.toHaveBeenCalled()
  jest.runAllTimers()

  expect(new Set(records.get.mock.calls.map(([kind]) => kind))).toEqual(new Set(['poles']))
  expect(new Set(records.get.mock.calls.map(([, id]) => id)).size).toBe(36)
})

test('reads no further once the workspace has closed', () => {
  const { records, stop } = start(['poles'])
  jest.runOnlyPendingTimers()
  stop()
  jest.runAllTimers()

  expect(records.get).toHaveBeenCalledTimes(1)
})
