import { Tag } from '@components/Tag'
import type { IconName } from '@constants/icons'
import { ratingColors } from '@constants/theme'
import { CONDITION_LABELS, type Condition } from '@pli/domain/inspections/condition'

const SHAPES: Partial<Record<Condition, IconName>> = {
  critical: 'alert',
  major: 'warning',
  minor: 'minus',
  ok: 'check'
}

type SeverityTagProps = { rating: Condition }

/** A word and a shape as well as a colour. */
export function SeverityTag({ rating }: SeverityTagProps) {
  const { fill, text } = ratingColors[rating]

  return <Tag fill={fill} icon={SHAPES[rating]} label={CONDITION_LABELS[rating]} text={text} />
}
