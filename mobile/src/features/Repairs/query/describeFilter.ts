import { distanceUnit } from '@modules/location/distanceUnit'
import { formatDistance } from '@modules/location/formatDistance'
import { RATING_LABELS } from '@pli/domain/inspections/ratings'
import { STATUS_LABELS } from '@pli/domain/repairs/records'
import { AGE_BANDS } from '@pli/domain/repairs/reports/criteria'
import type { Records } from '@pli/domain/sync/records'

import { assigneeNameOf, lineNameOf } from './choices'
import { DUE_SPANS, holdChoiceLabel, SORT_LABELS, type RepairFilter } from './filter'

type Applied = { key: string; label: string; without: Partial<RepairFilter> }
type ListPart = 'assignees' | 'crews' | 'holds' | 'lines' | 'severities' | 'statuses'

/** Each thing that narrows the list, in words, with the change that takes it away. */
export function appliedCriteria(records: Records, filter: RepairFilter): Applied[] {
  const { age, due, withinM } = filter

  function listed<Part extends ListPart>(
    part: Part,
    labelOf: (value: RepairFilter[Part][number]) => string
  ): Applied[] {
    const values: RepairFilter[Part][number][] = filter[part]

    return values.map(value => ({
      key: `${part}:${value}`,
      label: labelOf(value),
      without: { [part]: values.filter(other => other !== value) }
    }))
  }

  function single(part: 'age' | 'due' | 'withinM', label: string | null | undefined): Applied[] {
    return label ? [{ key: part, label, without: { [part]: null } }] : []
  }

  return [
    ...listed('severities', severity => RATING_LABELS[severity]),
    ...listed('statuses', status => STATUS_LABELS[status]),
    ...listed('holds', holdChoiceLabel),
    ...listed('lines', id => lineNameOf(records, id)),
    ...listed('crews', crew => crew),
    ...listed('assignees', id => assigneeNameOf(records, id)),
    ...single('due', due && (DUE_SPANS.find(span => span.id === due)?.label ?? `Due by ${due}`)),
    ...single('age', AGE_BANDS.find(band => band.id === age)?.label),
    ...single('withinM', withinM ? `Within ${formatDistance(withinM, distanceUnit()).replace('.0 ', ' ')}` : null)
  ]
}

export function describeSort({ isReversed, sort }: RepairFilter): string {
  return `Sorted ${sort === 'line' ? '' : 'by '}${SORT_LABELS[sort].toLowerCase()}${isReversed ? ', reversed' : ''}`
}
