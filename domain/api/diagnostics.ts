import * as z from 'zod'

import { listSchema, rootIdSchema, textSchema, timeSchema } from '../schemas'
import { storableText } from '../text'

/** How many errors a device keeps, and so the most that it sends at once. */
export const ERROR_LOG_LENGTH = 50

const MESSAGE_LENGTH = 300
const STACK_LENGTH = 1200

/** Errors quote what they failed on. These are the shapes in which a position or a contact detail would get in. */
const PRIVATE_SHAPES = [
  /\?[^\s):]+/g,
  /\b\d{1,2}\/\d+\/\d+/g,
  /-?\d{1,3}\s?°[\d\s.,'"′″]*[NSEW]?/g,
  /-?\d{1,3}[.,]\d{3,}/g,
  /[\w.+-]+@[\w-]+(\.[\w-]+)+/g,
  /\+\d[\d\s-]{5,}\d/g
]

function scrubbedSchema(length: number) {
  return z.string().overwrite(text => {
    const scrubbed = PRIVATE_SHAPES.reduce((rest, shape) => rest.replace(shape, '…'), text.slice(0, 2 * length))

    return storableText(scrubbed.slice(0, length))
  })
}

/** The device parses an entry before it stores it, and the server again. */
export const errorEntrySchema = z.object({
  appVersion: textSchema(40),
  at: timeSchema,
  id: rootIdSchema,
  message: scrubbedSchema(MESSAGE_LENGTH),
  platform: textSchema(40),
  stack: scrubbedSchema(STACK_LENGTH)
})

export const errorReportSchema = z.object({ entries: listSchema(errorEntrySchema, ERROR_LOG_LENGTH, 'errors').min(1) })

export type ErrorEntry = z.output<typeof errorEntrySchema>
