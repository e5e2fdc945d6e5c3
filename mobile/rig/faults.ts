// What would crash or freeze a phone, or break the API's contract. The app cannot catch these: they fail the test.

const faults = []

export function fault(message) {
  faults.push(message)
}

/** For a test that expects some. */
export function takeFaults() {
  return faults.splice(0)
}

export function failOnFaults() {
  if (faults.length > 0) throw new Error([...new Set(takeFaults())].join('\n'))
}
