import { defineLabels } from '../labels'

/** From best to worst. */
export const RATINGS = ['ok', 'minor', 'major', 'critical'] as const
export const SEVERITIES = ['minor', 'major', 'critical'] as const

export type Rating = (typeof RATINGS)[number]
export type Severity = (typeof SEVERITIES)[number]
export type RepairSeverity = Exclude<Severity, 'minor'>

export const RATING_LABELS = defineLabels<Rating>({ critical: 'Critical', major: 'Major', minor: 'Minor', ok: 'OK' })

export function needsRepair(rating: Rating): rating is RepairSeverity {
  return rating === 'major' || rating === 'critical'
}

export function worstOf(ratings: readonly Rating[]): Rating {
  return ratings.reduce((worst, rating) => (RATINGS.indexOf(rating) > RATINGS.indexOf(worst) ? rating : worst), 'ok')
}
