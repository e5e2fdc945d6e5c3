import type { ImportField } from '@pli/domain/api/imports'
import { foldText } from '@pli/domain/text'

const STRUCTURE = '(pole|tower|structure|struct|str|pylon|pylone|mast|support|apoyo|torre|poste)'
const NUMBER = '(number|num|no|nr|nbr|nummer|numero|ref)'
const DEGREES = '(dd|dms|deg|degrees|dec|decimal|decimaldegrees|wgs84)*'

/** The headers that each field goes by, the surest first. */
const PATTERNS: Record<ImportField, string[]> = {
  // A bare "ID" is too often a count of the rows, which names another tower in the next file.
  id: [
    `(utility)?(asset|equipment|facility)(id|tag|code|${NUMBER})|utilityid|functionallocation`,
    '(gis|sap|unique|global)id|guid|uuid'
  ],
  kv: ['(line|nominal|operating)?(voltage|kv|spannung|tension)(in)?(kv|v|level|class)?'],
  lat: [
    `(gps|${STRUCTURE})?(lat|latitude|latitud|breite|breitengrad)${DEGREES}`,
    '(point|utm)?y(coord|coordinate)?|northing'
  ],
  line: [
    '(line|circuit|feeder)name|line|leitung|ligne|linea|linha',
    `(line|circuit)(s|route|id|${NUMBER})?|feeder|route`
  ],
  lon: [
    `(gps|${STRUCTURE})?(lon|long|lng|longitude|longitud|lange|laenge|langengrad)${DEGREES}`,
    '(point|utm)?x(coord|coordinate)?|easting'
  ],
  name: ['(substation|station|site)(name)?', 'name|nom|nombre', 'label|title'],
  number: [`${STRUCTURE}${NUMBER}`, `${STRUCTURE}(id|name|tag)`, `${NUMBER}|${STRUCTURE}`, 'name|label', 'id']
}

/** A column that holds a whole position. */
const POINT =
  /^((the|wkt)?geom(etry)?|wkt|shape|point|gps|(gps)?(coordinates?|coords?|location|position)|lat\w*lo?ng?\w*|lo?ng?\w*lat\w*|xy)$/

const MATCHERS = new Map(
  Object.entries(PATTERNS).map(([field, patterns]) => [field, patterns.map(pattern => new RegExp(`^(${pattern})$`))])
)

/** "Pole #", "pole_number" and "POLE NUMBER (text)" are one header. */
function headerKey(header: string): string {
  return foldText(header.slice(0, 100))
    .replace(/\(.*\)|\[.*\]/g, '')
    .replace('#', 'number')
    .replace(/[^\p{L}\d]/gu, '')
}

/** The headers that fit a field best. More than one is a question for the user. */
export function headersFor(field: ImportField, headers: readonly string[]): string[] {
  const fits = MATCHERS.get(field)!.map(matcher => headers.filter(header => matcher.test(headerKey(header))))

  return fits.find(matches => matches.length > 0) ?? []
}

export function namesCoordinates(cells: readonly string[]): boolean {
  return headersFor('lat', cells).length > 0 && headersFor('lon', cells).length > 0
}

export function namesPoint(cells: readonly string[]): boolean {
  return cells.length > 1 && cells.some(cell => POINT.test(headerKey(cell)))
}

/** Gives every column a header of its own, so that the user can pick any of them. */
export function distinctHeaders(headers: readonly string[]): string[] {
  const names = headers.map((header, index) => header.slice(0, 200) || `Column ${index + 1}`)

  return names.map((name, index) => (names.indexOf(name) < index ? `${name} (column ${index + 1})` : name))
}
