import * as z from 'zod'

import { Refusal } from './errors'
import { MB, megabytes } from './limits'

export const IMPORT_LIMITS = {
  bytes: 25 * MB,
  columns: 500,
  lines: 2000,
  listedProblems: 200,
  rows: 200_000,
  substations: 5000,
  unzippedBytes: 150 * MB
} as const

export const IMPORT_FORMATS = 'CSV, XLSX, GeoJSON, KML, KMZ or GPX'
export const IMPORT_KINDS = ['poles', 'substations'] as const
export const IMPORT_FIELDS = {
  poles: ['line', 'kv', 'number', 'lat', 'lon', 'id'],
  substations: ['name', 'lat', 'lon', 'id']
} as const

export type ImportKind = (typeof IMPORT_KINDS)[number]
export type ImportField = (typeof IMPORT_FIELDS)[ImportKind][number]

export const FIELD_LABELS: Record<ImportField, string> = {
  id: 'Asset ID',
  kv: 'Voltage',
  lat: 'Latitude',
  line: 'Line name',
  lon: 'Longitude',
  name: 'Substation name',
  number: 'Pole number'
}

/** The column in which an export states each pole's place along its line. */
export const ORDER_HEADER = 'Order on line'

/** What the user can overrule of the reading that the geometry suggests, and the answers to each. */
export const OVERRULINGS = {
  axes: ['as-written', 'swapped'],
  far: ['leave-out', 'keep'],
  order: ['numbers', 'file']
} as const

export type Overruling = keyof typeof OVERRULINGS

/** What Excel saves a CSV file in, by the language of the computer. Only Unicode can be told from the file itself. */
export const ENCODING_LABELS = {
  big5: 'Chinese, traditional',
  cp850: 'Western European (MS-DOS)',
  cp949: 'Korean',
  gbk: 'Chinese, simplified',
  macintosh: 'Western European (Mac)',
  shift_jis: 'Japanese',
  'utf-8': 'Unicode (UTF-8)',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  'windows-1252': 'Western European',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  'windows-1257': 'Baltic',
  'windows-1258': 'Vietnamese',
  'windows-874': 'Thai'
} as const

export type Encoding = keyof typeof ENCODING_LABELS

export const ENCODINGS = Object.keys(ENCODING_LABELS) as Encoding[]

const headerSchema = z.string().max(300).optional()

/** The header of each field's column. An empty one says that the file has no such column. */
const columnsSchema = z.object({
  id: headerSchema,
  kv: headerSchema,
  lat: headerSchema,
  line: headerSchema,
  lon: headerSchema,
  name: headerSchema,
  number: headerSchema
})

/** What is left out is worked out from the file. */
export const importChoicesSchema = columnsSchema.extend({
  axes: z.enum(OVERRULINGS.axes).optional(),
  encoding: z.enum(ENCODINGS).optional(),
  far: z.enum(OVERRULINGS.far).optional(),
  kind: z.enum(IMPORT_KINDS).optional(),
  order: z.enum(OVERRULINGS.order).optional(),
  sheet: headerSchema
})

/** A pole's number or a substation's name, its latitude and its longitude. */
const pointSchema = z.tuple([z.string(), z.number(), z.number()])

/** The utility's own id of each point, in the same order. Empty for a point that has none. */
const idsSchema = z.array(z.string()).optional()

/** The optional fields are absent from the first release's server. */
export const previewSchema = z.object({
  columns: columnsSchema,
  /** The first values under each header. */
  examples: z.array(z.string()),
  headers: z.array(z.string()),
  /** The file is text in an encoding that it does not name. */
  isLegacyText: z.boolean(),
  kind: z.enum(IMPORT_KINDS),
  /** Each with its poles in order. A name or voltage is null when the file gives none. */
  lines: z.array(
    z.object({
      ids: idsSchema,
      name: z.string().nullable(),
      poles: z.array(pointSchema),
      voltageKv: z.number().nullable()
    })
  ),
  /** What was assumed in reading the file. */
  notes: z.array(z.string()),
  /** Why nothing can be imported with these choices. */
  obstacle: z.string().nullable(),
  /** Which of `axes`, `far` and `order` make a difference to this file. */
  overrulings: z.array(z.string()).optional(),
  problemCount: z.int(),
  /** The first of the rows that are left out. */
  problems: z.array(z.object({ message: z.string(), row: z.int() })),
  /** What a problem's number counts. */
  rowWord: z.enum(['Row', 'Feature']),
  sheet: z.string().nullable(),
  sheets: z.array(z.string()),
  /** For text that is not Unicode: how its first names read in each encoding. */
  spellings: z.record(z.string(), z.string()).optional(),
  substationIds: idsSchema,
  substations: z.array(pointSchema)
})

export type Columns = z.output<typeof columnsSchema>
export type ImportChoices = z.output<typeof importChoicesSchema>
export type ImportedPoint = z.output<typeof pointSchema>
export type Preview = z.output<typeof previewSchema>
export type ImportedLine = Preview['lines'][number]

/** Lines and substations are known by name. Case, spacing and the kind of dash or apostrophe make no other name. */
export function nameKey(name: string): string {
  return name
    .normalize('NFC')
    .toLowerCase()
    .replace(/\s*[-\u2010-\u2015\u2212]\s*/g, '-')
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
}

export function checkImportSize(bytes: number): void {
  if (bytes <= IMPORT_LIMITS.bytes) return
  const message = `This file is over the limit of ${megabytes(IMPORT_LIMITS.bytes)}. Split it and import each part.`
  throw new Refusal('too_large', { message })
}
