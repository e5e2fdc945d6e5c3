import { SEVERITIES } from '@pli/domain/inspections/ratings'
import { formatCount } from '@utils/formatCount'

import type { MapPin } from './types'

/** What a screen reader says in place of the picture. */
export function describePins(inView: readonly MapPin[]): string {
  if (inView.length === 0) return 'No pins in view.'

  const trouble = [...SEVERITIES].reverse().flatMap(severity => {
    const count = inView.filter(pin => pin.rating === severity).length

    return count > 0 ? [`${count} ${severity}`] : []
  })

  return `${formatCount(inView.length, 'pin')} in view: ${trouble.join(', ') || 'all OK'}.`
}
