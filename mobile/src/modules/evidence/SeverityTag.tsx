import { Tag } from '@components/Tag'
import type { IconName } from '@constants/icons'
import { ratingColors } from '@constants/theme'
import { RATING_LABELS, type Rating } from '@pli/domain/inspections/ratings'

const SHAPES: Record<Rating, IconName> = { critical: 'alert', major: 'warning', minor: 'minus', ok: 'check' }

type SeverityTagProps = { rating: Rating }

/** A word and a shape as well as a colour. */
export function SeverityTag({ rating }: SeverityTagProps) {
  const { fill, text } = ratingColors[rating]

  return <Tag fill={fill} icon={SHAPES[rating]} label={RATING_LABELS[rating]} text={text} />
}
