import { receive } from './phone'

const METRES_PER_DEGREE = 111_195

export const ACCOUNT = {
  bgLocationEnabled: false,
  companyId: 'company-a',
  id: 'inspector-a',
  name: 'Inspector A',
  removedFrom: []
}

/** A place so many metres north of the yard. */
export function north(metres) {
  return { lat: 40 + metres / METRES_PER_DEGREE, lon: -77 }
}

/** Drives north at 600 m a minute, with a fix every 30 s. It needs Jest's fake timers. */
export async function drive(minutes, fromM = 0) {
  for (let step = 1; step <= minutes * 2; step += 1) {
    await jest.advanceTimersByTimeAsync(30_000)
    await receive(north(fromM + step * 300))
  }
}
