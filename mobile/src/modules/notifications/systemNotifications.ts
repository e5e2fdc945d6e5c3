import { colors } from '@constants/theme'
import { SECOND } from '@pli/domain/time'
import { Platform } from 'react-native'
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings
} from 'react-native-notify-kit'

import { CHANNEL_NAMES, type Listeners, type LocalNotification, type NotificationPermission } from './types'

/** The drawable that expo-location's plugin makes from `notice.png`. */
const ICON = 'location_foreground_service_icon'
/** iOS schedules by whole seconds, and never shows a notification whose second has passed. */
const SOONEST_MS = 2 * SECOND

export const CAN_NOTIFY: boolean = true

/** On Android, the library reads every text as HTML. */
function asPlainText(text: string): string {
  if (Platform.OS !== 'android') return text

  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>')
}

export async function post({ at, body, channel, id, isQuiet, link, title }: LocalNotification): Promise<void> {
  await notifee.createChannel({
    id: channel,
    importance: isQuiet ? AndroidImportance.LOW : AndroidImportance.HIGH,
    name: CHANNEL_NAMES[channel],
    sound: 'default'
  })
  const text = asPlainText(body)
  const notification = {
    android: {
      channelId: channel,
      color: colors.ink,
      smallIcon: ICON,
      style: { text, type: AndroidStyle.BIGTEXT } as const
    },
    body: text,
    data: { link },
    id,
    ios: isQuiet ? { interruptionLevel: 'passive' as const } : { sound: 'default' },
    title: asPlainText(title)
  }
  if (at === undefined || at < Date.now() + SOONEST_MS) {
    await notifee.cancelTriggerNotification(id)
    await notifee.displayNotification(notification)
  } else {
    // The library's default is an exact alarm, whose permission the app does without.
    const alarmManager = { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE }
    await notifee.createTriggerNotification(notification, { alarmManager, timestamp: at, type: TriggerType.TIMESTAMP })
  }
}

export function remove(id: string): Promise<void> {
  return notifee.cancelNotification(id)
}

export function removeAll(): Promise<void> {
  return notifee.cancelAllNotifications()
}

/** A tap that launched the app is held by the library, and arrives as an event like any other. */
export function listen({ onShown, onTap }: Listeners): void {
  async function hear({ detail, type }: Event): Promise<void> {
    const link = detail.notification?.data?.link
    if (type === EventType.PRESS && link) onTap(link as LocalNotification['link'])
    if (type === EventType.DELIVERED) await onShown(detail.notification?.id)
  }

  notifee.onBackgroundEvent(hear)
  notifee.onForegroundEvent(event => void hear(event))
}

function permissionOf({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined'

  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted'
}

export async function readNotificationPermission(): Promise<NotificationPermission> {
  return permissionOf(await notifee.getNotificationSettings())
}

/** Shows the system's prompt, if it still will. Call it from a tap that has said why. */
export async function requestNotificationPermission(): Promise<NotificationPermission> {
  return permissionOf(await notifee.requestPermission({ alert: true, badge: false, sound: true }))
}
