import { FIELD_LABELS, type ImportField } from '@pli/domain/api/imports'
import { poleNumberSchema, voltageSchema } from '@pli/domain/assets/schemas'
import { latitudeSchema, longitudeSchema } from '@pli/domain/location/schemas'
import { nameSchema } from '@pli/domain/schemas'
import type * as z from 'zod'

import { parseCoordinate, parseNumber } from './parseCoordinate'
import { quote } from './table'

/** A cell's value, or why its row is left out. */
export type Reading<T> = { problem: string; value?: undefined } | { problem?: undefined; value: T }

const SPREADSHEET_ERROR = /^#(N\/A|[A-Z/0]+[!?])$/
/** 1,100 and 1.100 are each 1.1 kV to some and 1,100 kV to others. Higher up, only one reading is a possible voltage. */
const AMBIGUOUS_VOLTAGE = /^1[.,](200|[01]\d\d)$/
const HIGHEST_KV = voltageSchema.maxValue!
/** Seven decimals are a centimetre. */
const PRECISION = 1e7

function check<T>(field: ImportField, text: string, schema: z.ZodType<T>, value: T): Reading<T> {
  const label = FIELD_LABELS[field]
  if (text === '') return { problem: `${label} is empty.` }
  if (text === '#DATE!')
    return { problem: `${label} was turned into a date. Format its column as text and type it again.` }
  if (text.includes('\ufffd'))
    return {
      problem: `${label} ${quote(text)} has unreadable letters. Choose another encoding, or save the file as CSV UTF-8.`
    }
  if (SPREADSHEET_ERROR.test(text)) return { problem: `${label} is the spreadsheet error ${text}.` }
  const { data, error } = schema.safeParse(value)

  return error ? { problem: `${label} is ${quote(text)}. ${error.issues[0]!.message}` } : { value: data }
}

export function readLabel(field: 'line' | 'name' | 'number', text: string): Reading<string> {
  return check(field, text, field === 'number' ? poleNumberSchema : nameSchema, text)
}

export function readCoordinate(axis: 'lat' | 'lon', text: string): Reading<number> {
  const degrees = Math.round(parseCoordinate(text, axis) * PRECISION) / PRECISION

  return check(axis, text, axis === 'lat' ? latitudeSchema : longitudeSchema, degrees)
}

/** In kV. A value too high for kV is in volts, as OpenStreetMap and many GIS layers have it. */
export function readVoltage(text: string): Reading<number> {
  const digits = text.replace(/ ?k?v$/i, '')
  if (AMBIGUOUS_VOLTAGE.test(digits)) {
    return { problem: `Voltage ${quote(text)} can be read in two ways. Write it in kV with no thousands separator.` }
  }
  const value = parseNumber(digits)
  const isVolts = /[^k]v$/i.test(text) || (!/kv$/i.test(text) && value > HIGHEST_KV && value % 10 === 0)

  return check('kv', text, voltageSchema, isVolts && !/^\d+[.,]\d{3}$/.test(digits) ? value / 1000 : value)
}
