import type { IconName } from '@constants/icons'
import { openLocationSettings } from '@modules/location/systemLocation'
import { TRACKS_IN_BACKGROUND } from '@modules/location/tracking/locationTask'
import type { Remedy } from '@modules/location/tracking/mendTracking'
import { trackingState, type TrackingFacts, type TrackingState } from '@modules/location/tracking/trackingState'
import { formatAgo, formatMoment } from '@utils/formatTime'
import { Platform } from 'react-native'

type TrackingStatus = {
  action?: { label: string; remedy: Remedy }
  detail: string
  icon: IconName
  isFault?: boolean
  /** Short enough for the map's chip. */
  label: string
}

export const DEVICE = TRACKS_IN_BACKGROUND ? 'this phone' : 'this device'

function whyOff({ ended, now }: TrackingFacts): string {
  if (ended?.by === 'timer')
    return `Your shift timer ended tracking ${formatMoment(ended.at, now)} and erased the pings.`
  if (ended?.by === 'system')
    return 'The phone cleared this setting, to free space or after a restore. Turn it on again.'

  return 'Nothing is recorded. Distances use your position only while you have them on screen.'
}

function describeRefusal({ access }: TrackingFacts): Pick<TrackingStatus, 'action' | 'detail'> {
  const fault = 'Nothing is recorded, because the app may not use your location.'
  if (access?.canAsk) return { action: { label: 'Allow location', remedy: 'allowLocation' }, detail: fault }

  return openLocationSettings
    ? { action: { label: 'Open Settings', remedy: 'allowLocation' }, detail: `${fault} Allow it in Settings.` }
    : {
        action: { label: 'Check again', remedy: 'restart' },
        detail: `${fault} Allow it in this browser’s site settings.`
      }
}

function describeInterruption({ interruption, now }: TrackingFacts): string {
  const span = interruption && ` from ${formatMoment(interruption.from, now)} to ${formatMoment(interruption.to, now)}`
  const advice =
    Platform.OS === 'android'
      ? 'Battery saving is the usual cause: set this app’s battery use to Unrestricted.'
      : 'The iPhone closes apps to save battery and memory. Set Location to Always, turn off Low Power Mode, and do not swipe the app away.'

  return `No position came${span ?? ''}. Tracking is running again. ${advice}`
}

const DESCRIPTIONS: Record<TrackingState, (facts: TrackingFacts) => TrackingStatus> = {
  approximate: () => ({
    action: { label: 'Open Settings', remedy: 'openSettings' },
    detail: 'Distances are rough and no pings are recorded. Turn on Precise Location for this app in Settings.',
    icon: 'locate',
    isFault: true,
    label: 'Approximate only'
  }),
  failed: ({ failure }) => ({
    action: { label: 'Try again', remedy: 'restart' },
    detail: `The system did not let tracking run. ${failure}`,
    icon: 'warning',
    isFault: true,
    label: 'Tracking stopped'
  }),
  interrupted: facts => ({
    action: {
      label: Platform.OS === 'android' ? 'Open battery settings' : 'Open Settings',
      remedy: 'openBatterySettings'
    },
    detail: describeInterruption(facts),
    icon: 'battery',
    isFault: true,
    label: 'Interrupted'
  }),
  noticeBlocked: () => ({
    action: { label: 'Allow notifications', remedy: 'allowNoticeOrOpenSettings' },
    detail: 'Tracking is paused. It runs only while its notice shows, and this app’s notifications are off.',
    icon: 'bell',
    isFault: true,
    label: 'Notice blocked'
  }),
  off: facts => ({
    action: { label: 'Turn on', remedy: 'turnOn' },
    detail: whyOff(facts),
    icon: 'locateOff',
    isFault: facts.ended?.by === 'system',
    label: 'Tracking off'
  }),
  refused: facts => ({ ...describeRefusal(facts), icon: 'locateOff', isFault: true, label: 'Location not allowed' }),
  searching: () => ({
    detail: 'There is no precise position now. It comes fastest under open sky.',
    icon: 'locate',
    label: 'Searching for GPS'
  }),
  serviceOff: () => ({
    action: { label: 'Open Settings', remedy: 'allowLocation' },
    detail: `Nothing is recorded, because location is off for the whole phone. Turn it on in Settings${Platform.OS === 'ios' ? ', under Privacy & Security' : ''}.`,
    icon: 'locateOff',
    isFault: true,
    label: 'Location services off'
  }),
  still: () => ({ detail: 'Nothing is recorded until you move again.', icon: 'pause', label: 'Standing still' }),
  tracking: ({ filter, now }) => ({
    detail: `At most one ping a minute while you move, kept on ${DEVICE}.`,
    icon: 'radio',
    label: `Tracking · ${formatAgo(filter.lastPing?.at ?? now, now)}`
  })
}

/** The state in words, with the one button that mends it. */
export function describeTracking(facts: TrackingFacts): TrackingStatus & { state: TrackingState } {
  const state = trackingState(facts)

  return { ...DESCRIPTIONS[state](facts), state }
}
