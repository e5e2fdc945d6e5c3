import * as z from 'zod'

import { LIMITS } from './api/limits'
import { ID_LENGTH } from './ids'
import { storableText } from './text'

// The rules of each input, declared once for forms, commands and routes. The messages are shown to users.

const LAST_MOMENT = Date.UTC(9999, 11, 31)

export function textSchema(limit: number) {
  return z.string().overwrite(storableText).max(limit, `Keep this to ${limit} characters.`)
}

export function listSchema<T extends z.ZodType>(item: T, limit: number, things: string) {
  return z.array(item).max(limit, `The limit is ${limit} ${things} at a time.`)
}

export function rangeSchema(least: number, most: number, message: string) {
  return z.number(message).min(least, message).max(most, message)
}

/** An id as `makeId` gives it: of a command, photo, user, company or device. */
export const rootIdSchema = z.string().regex(new RegExp(`^[0-9a-z]{${ID_LENGTH}}$`), 'This is not an id.')
export const idSchema = z.string().regex(/^[0-9a-z][0-9a-z_-]{0,63}$/, 'This is not an id.')
export const timeSchema = z.int().min(0).max(LAST_MOMENT)
export const nameSchema = textSchema(LIMITS.nameLength).min(1, 'Enter a name.')
export const noteSchema = textSchema(LIMITS.noteLength)
export const reasonSchema = noteSchema.min(1, 'Give a reason.')
export const dueDaysSchema = rangeSchema(1, LIMITS.dueDays, `Enter 1 to ${LIMITS.dueDays} days.`).int(
  'Enter whole days.'
)

export function areDistinct(values: readonly string[]): boolean {
  return new Set(values).size === values.length
}
