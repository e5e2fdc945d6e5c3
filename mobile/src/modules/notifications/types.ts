import type { Href } from 'expo-router'

/** Android lists each in its settings, where the user can mute it. It keeps the keys, so never rename one. */
export const CHANNEL_NAMES = {
  arrival: 'You have arrived',
  hazard: 'Hazard ahead',
  jobs: 'Your jobs',
  leftBehind: 'Left without saving',
  sent: 'Work sent',
  tracking: 'End of the shift'
}

export type LocalNotification = {
  /** When to show it, if not now. The system does that, also once the app is closed, and Android may be late. */
  at?: number
  body: string
  channel: keyof typeof CHANNEL_NAMES
  /** A later notification with the same id takes this one's place. */
  id: string
  /** With no sound or vibration. Android takes this from the first notification of a channel. */
  isQuiet?: boolean
  /** The screen that a tap opens. */
  link: Extract<Href, string>
  title: string
}

export type Listeners = {
  onShown: (id: string | undefined) => Promise<void>
  onTap: (link: LocalNotification['link']) => void
}

export type NotificationPermission = 'denied' | 'granted' | 'undetermined'
