import { Segments } from '@components/Segments'
import { ratingColors } from '@constants/theme'
import { RATING_LABELS, type Rating } from '@pli/domain/inspections/ratings'

type RatingPickerProps<T> = {
  label: string
  onChange: (rating: T) => void
  ratings: readonly T[]
  value: T | undefined
}

export function RatingPicker<T extends Rating>({ ratings, ...choice }: RatingPickerProps<T>) {
  const options = ratings.map(value => ({ colors: ratingColors[value], label: RATING_LABELS[value], value }))

  return <Segments {...choice} isTall options={options} />
}
