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

export const IMPORT_KINDS = ['poles', 'substations'] as const
export const IMPORT_FIELDS = {
  poles: ['line', 'kv', 'number', 'lat', 'lon'],
  substations: ['name', 'lat', 'lon']
} as const

export type ImportKind = (typeof IMPORT_KINDS)[number]
export type ImportField = (typeof IMPORT_FIELDS)[ImportKind][number]

export const FIELD_LABELS: Record<ImportField, string> = {
  kv: 'Voltage',
  lat: 'Latitude',
  line: 'Line name',
  lon: 'Longitude',
  name: 'Substation name',
  number: 'Pole number'
}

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
  kv: headerSchema,
  lat: headerSchema,
  line: headerSchema,
  lon: headerSchema,
  name: headerSchema,
  number: headerSchema
})

/** What is left out is worked out from the file. */
export const importChoicesSchema = columnsSchema.extend({
  encoding: z.enum(ENCODINGS).optional(),
  kind: z.enum(IMPORT_KINDS).optional(),
  sheet: headerSchema
})

/** A pole's number or a substation's name, its latitude and its longitude. */
const pointSchema = z.tuple([z.string(), z.number(), z.number()])

export const previewSchema = z.object({
  columns: columnsSchema,
  /** The first values under each header. */
  examples: z.array(z.string()),
  headers: z.array(z.string()),
  /** The file is text in an encoding that it does not name. */
  isLegacyText: z.boolean(),
  kind: z.enum(IMPORT_KINDS),
  /** In file order. A name or voltage is null when the file gives none. */
  lines: z.array(
    z.object({ name: z.string().nullable(), poles: z.array(pointSchema), voltageKv: z.number().nullable() })
  ),
  /** What was assumed in reading the file. */
  notes: z.array(z.string()),
  /** Why nothing can be imported with these choices. */
  obstacle: z.string().nullable(),
  problemCount: z.int(),
  /** The first of the rows that are left out. */
  problems: z.array(z.object({ message: z.string(), row: z.int() })),
  /** What a problem's number counts. */
  rowWord: z.enum(['Row', 'Feature']),
  sheet: z.string().nullable(),
  sheets: z.array(z.string()),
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
