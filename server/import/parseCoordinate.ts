const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i
const HEMISPHERE = /^([NSEW])?\s*([^NSEW]+?)\s*([NSEW])?$/
const PART = String.raw`(\d+(?:\.\d+)?)`
const SEXAGESIMAL = new RegExp(
  String.raw`^([+-])?${PART}(?:(?: ?[°D:-] ?| )${PART}(?:(?: ?['M:-] ?| )${PART})?)? ?[°'"]*$`
)
const HEMISPHERES = { lat: 'NS', lon: 'EW' }
const LONGEST = 48

/** Digits, signs and marks as a keyboard types them, whatever a word processor or a locale made of them. */
function plain(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[’‘′´]/g, "'")
    .replace(/[”“″]/g, '"')
    .normalize('NFKC')
    .replace(/[\u2212\u2013]/g, '-')
    .replaceAll(',', '.')
    .replace(/^'/, '')
    .toUpperCase()
}

/** A number with a decimal point or comma, or NaN. */
export function parseNumber(text: string): number {
  const spelled = DECIMAL.test(text) ? text : plain(text)

  return DECIMAL.test(spelled) ? Number(spelled) : NaN
}

/** Degrees from decimal degrees, or from degrees, minutes and seconds. NaN for anything that could mean two things. */
export function parseCoordinate(text: string, axis: 'lat' | 'lon'): number {
  if (text.length > LONGEST) return NaN
  const decimal = parseNumber(text)
  if (!Number.isNaN(decimal)) return decimal

  const [, before, body = '', after] = HEMISPHERE.exec(plain(text)) ?? []
  const [, sign, degrees, minutes, seconds] = SEXAGESIMAL.exec(body) ?? []
  const hemisphere = before ?? after
  if (!degrees || (before && after) || (hemisphere && !HEMISPHERES[axis].includes(hemisphere))) return NaN
  const isSouthOrWest = hemisphere === 'S' || hemisphere === 'W'
  if (sign && hemisphere && (sign === '-') !== isSouthOrWest) return NaN
  // In 42d47m10s the last letter is the unit, and not "south".
  if (after === 'S' && body.includes('M')) return NaN
  const hasEarlyFraction = (minutes && degrees.includes('.')) || (seconds && minutes!.includes('.'))
  if (hasEarlyFraction || Number(minutes) >= 60 || Number(seconds) > 60) return NaN
  const size = Number(degrees) + Number(minutes ?? 0) / 60 + Number(seconds ?? 0) / 3600

  return sign === '-' || isSouthOrWest ? -size : size
}

const WKT_POINT = /^(?:SRID=\d+; ?)?(?:MULTI)?POINT ?Z?M? ?\([ (]*([^ ()]+) ([^ ()]+)(?: [^ (),]+){0,2}[ )]*\)$/i
/** The ways of writing two coordinates side by side, the surest first. */
const PAIRS = [
  /^([NSEW][^NSEW]+?)[ ,;/]*([NSEW][^NSEW]+)$/i,
  /^([^NSEW]+[NSEW])[ ,;/]*([^NSEW]+[NSEW])$/i,
  /^([^;/]+?) ?(?:[;/]|, ) ?([^;/]+)$/,
  /^([^,]*[.°][^,]*),([^,]*[.°][^,]*)$/,
  /^(\S*[.,°]\S*) (\S*[.,°]\S*)$/
]

/** The latitude and longitude, still as text, of a cell that holds both. A bare pair has its latitude first, as maps give it. */
export function splitPoint(text: string, isLonFirst = false): [string, string] | undefined {
  if (text.length > 3 * LONGEST) return undefined
  const [, x, y] = WKT_POINT.exec(text) ?? []
  if (x && y) return [y, x]
  // 12/3 is a pole's number, and 2025/26 a title.
  if (!/[.,°NS]/i.test(text)) return undefined
  const bare = text.replace(/^[([] ?| ?[)\]]$/g, '')
  const [, first, second] = PAIRS.map(pair => pair.exec(bare)).find(Boolean) ?? []
  if (!first || !second) return undefined
  const readings: [string, string][] = [
    [first, second],
    [second, first]
  ]

  return (isLonFirst ? readings.reverse() : readings).find(
    ([lat, lon]) => !Number.isNaN(parseCoordinate(lat, 'lat') + parseCoordinate(lon, 'lon'))
  )
}
