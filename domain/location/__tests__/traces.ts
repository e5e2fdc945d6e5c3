import { isPrecise } from '../fixes'
import { distanceM } from '../geo'

// Sets places on and off any trace, and says what must be announced. It knows nothing of how alerts are found.

const METRES_PER_DEGREE = 111_195
/** A longer silence hides whether the phone stood or moved. */
const SILENCE_MS = 120_000

/** Park and Miller's generator. */
export function seeded(seed) {
  let state = (seed * 2_654_435_761) % 2_147_483_647

  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647
}

export function shifted({ lat, lon }, metres, radians) {
  const degrees = metres / METRES_PER_DEGREE

  return {
    lat: lat + degrees * Math.cos(radians),
    lon: lon + (degrees * Math.sin(radians)) / Math.cos((lat * Math.PI) / 180)
  }
}

function thin(fixes, beatMs) {
  const kept = fixes.slice(0, 1)
  for (const fix of fixes) if (fix.at - kept.at(-1).at >= beatMs && distanceM(kept.at(-1), fix) >= 25) kept.push(fix)

  return kept
}

/** The fixes that each system would hand to the task. */
export const DELIVERIES = { android: fixes => thin(fixes, 30_000), ios: fixes => thin(fixes, 0), whole: fixes => fixes }

/** A point each 10 m or less along the true fixes, with its time and how far along it is. */
function pathOf(fixes) {
  const path = [{ ...fixes[0], alongM: 0 }]
  for (const fix of fixes.slice(1)) {
    const from = path.at(-1)
    const lengthM = distanceM(from, fix)
    const steps = Math.max(1, Math.ceil(lengthM / 10))
    for (let step = 1; step <= steps; step += 1) {
      const between = key => from[key] + ((fix[key] - from[key]) * step) / steps
      const alongM = from.alongM + (lengthM * step) / steps
      path.push({ alongM, at: between('at'), lat: between('lat'), lon: between('lon') })
    }
  }

  return path
}

/** The spots where the trace stays within 25 m for three minutes. */
function stopsOf(fixes) {
  const stops = []
  let first = fixes[0]
  for (const fix of fixes) {
    if (distanceM(first, fix) > 25) first = fix
    else if (fix.at - first.at >= 180_000 && stops.at(-1) !== first) stops.push(first)
  }

  return stops
}

/** Whether each visit within 200 m is over in two minutes, with fixes all through it. */
function isOnlyPassed(place, path, fixes) {
  const isNear = point => distanceM(point, place) <= 200
  let since = null
  for (const point of path) {
    since = isNear(point) ? (since ?? point.at) : null
    if (since !== null && point.at - since > SILENCE_MS) return false
  }

  return !fixes.some((fix, index) => isNear(fix) && (fixes[index + 1]?.at ?? Infinity) - fix.at > SILENCE_MS)
}

/** `wrong` are the trace's far-off fixes. Each place says what it expects: `once`, `never` or `either`. */
export function setPlaces(trace, delivered, seed, wrong = []) {
  const random = seeded(seed)
  const isTrue = fix => isPrecise(fix) && !wrong.includes(fix)
  const fixes = trace.filter(isTrue)
  const heard = delivered.filter(isTrue)
  const path = pathOf(fixes)
  const around = (point, leastM, mostM) => shifted(point, leastM + random() * (mostM - leastM), random() * 2 * Math.PI)
  const anywhere = () => path[Math.floor(random() * path.length)]
  const some = (count, make) => Array.from({ length: count }, make)
  // A first fix does not tell a parked phone from a moving one, so nothing can be due before the first step is heard.
  const firstStepAt = heard.find(fix => distanceM(heard[0], fix) > 50)?.at ?? Infinity

  function hazardAt(point) {
    const reached = path.find(each => distanceM(each, point) <= 30)
    if (!reached) {
      const isFar = path.every(each => distanceM(each, point) > 1200)

      return { ...point, expects: isFar ? 'never' : 'either', kind: 'hazard' }
    }
    const lastFix = heard.findLast(fix => fix.at < reached.at)
    const sinceFixM = lastFix ? reached.alongM - path.find(each => each.at >= lastFix.at).alongM : Infinity
    const isDue = sinceFixM <= 800 && reached.at > firstStepAt

    return { ...point, before: reached.at, expects: isDue ? 'once' : 'either', kind: 'hazard' }
  }

  return [
    ...some(12, () => hazardAt(around(anywhere(), 0, 30))),
    ...some(12, () => hazardAt(around(anywhere(), 1200, 3000))),
    ...stopsOf(fixes).map(stop => ({ ...around(stop, 0, 30), expects: 'once', kind: 'job' })),
    ...some(12, () => around(anywhere(), 0, 30))
      .filter(place => isOnlyPassed(place, path, fixes))
      .map(place => ({ ...place, expects: 'never', kind: 'job' })),
    ...wrong.flatMap(({ lat, lon }) => ['hazard', 'job'].map(kind => ({ expects: 'never', kind, lat, lon })))
  ].map((place, index) => ({ ...place, id: `${place.kind}-${index}` }))
}

/** What is amiss, in words. `announced` holds `{ at, id }`. */
export function faultsOf(places, announced) {
  return places.flatMap(({ before = Infinity, expects, id }) => {
    const times = announced.filter(each => each.id === id).map(each => each.at)
    if (times.length > 1) return `${id} was announced ${times.length} times`
    if (expects === 'never' && times.length > 0) return `${id} was announced at ${times[0]}`
    if (expects === 'once' && !(times[0] < before)) return `${id} was announced at ${times[0]}, not before ${before}`

    return []
  })
}
