import { voltageSchema } from '@pli/domain/assets/schemas'
import { parseDecimal } from '@utils/parseDecimal'
import * as z from 'zod'

/** "1,200" is 1200 to some people and 1.2 to others, and both are valid voltages. */
const AMBIGUOUS = /^\s*\d,\d{3}\s*$/

export const typedVoltageSchema = z
  .string()
  .refine(text => !AMBIGUOUS.test(text), 'Leave out the comma: write 1200, or 1.2 with a point.')
  .transform(parseDecimal)
  .pipe(voltageSchema)
