import { ITEM_LABELS } from '../inspections/checklists'
import { ROLE_LABELS } from '../members/rights'
import { ATTENTION_LABELS, EVENT_LABELS, HOLD_LABELS, STATUS_LABELS, WITHDRAWAL_LABELS } from '../repairs/records'
import { FIELDS } from './tables'

/**
 * How much of the records this release knows: the count of their fields and of the values that screens name. Neither is
 * ever taken away, so of two releases the one with the higher shape knows all that the other does.
 */
export const SHAPE = [
  ...Object.values(FIELDS),
  ATTENTION_LABELS,
  EVENT_LABELS,
  HOLD_LABELS,
  ITEM_LABELS,
  ROLE_LABELS,
  STATUS_LABELS,
  WITHDRAWAL_LABELS
]
  .map(names => Object.keys(names).length)
  .reduce((sum, count) => sum + count)
