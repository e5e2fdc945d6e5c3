import type { IconName } from '@constants/icons'
import type { PocketAid } from '@modules/location/tracking/trackingRecord'

/** The same words explain each aid before consent, and label its switch afterwards. */
export const AID_ROWS: Record<PocketAid, { icon: IconName; subtitle: string; title: string }> = {
  arrival: {
    icon: 'wrench',
    subtitle: 'When you stop at your own or your crew’s job, with its access note and any hold.',
    title: 'You have arrived'
  },
  hazard: {
    icon: 'warning',
    subtitle:
      'As you near a major or critical hazard, or a critical repair. Silence does not mean safe: the phone knows only what was reported and synced, and GPS can fail.',
    title: 'Hazard ahead'
  },
  leftBehind: {
    icon: 'undo',
    subtitle: 'When you leave an unsaved draft or a job in progress, or pass a pole on a patrol.',
    title: 'Left without saving'
  },
  sync: {
    icon: 'cloudUpload',
    subtitle: 'Sends what waits, most urgent first, and fetches new jobs. Your position is not sent.',
    title: 'Work leaves at the first signal'
  }
}
