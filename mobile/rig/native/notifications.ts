// react-native-notify-kit: NotifeeApiModule in Objective-C++ and Kotlin, NotifeeCore.m, NotificationManager.java,
// NotifeeAlarmManager.java, NotificationReceiverHandler.java and NotifeeEventSubscriber.kt.

import { DeviceEventEmitter } from 'react-native'

import { fault } from '../faults'
import { isAndroid, isIos, phone } from '../phone'
import { native } from '../process'

export const NOTIFICATION_EVENTS = ['app.notifee.notification-event', 'app.notifee.notification-event-background']
const [FOREGROUND_EVENT, BACKGROUND_EVENT] = NOTIFICATION_EVENTS
const [PRESS, DELIVERED] = [1, 3]
const INEXACT_ALARMS = [0, 1]
const ONLY_SCHEDULED = 2

/** What Android's `Html.fromHtml` leaves of a text. */
function asRead(text) {
  if (isIos) return text

  return text
    .replaceAll(/\s+/g, ' ')
    .replaceAll('<br>', '\n')
    .replaceAll(/<[^>]*>/g, '')
    .replaceAll('&lt;', '<')
    .replaceAll('&amp;', '&')
}

function present(notification, at) {
  const { channels, log, shown } = phone.notifications
  if (isAndroid && !channels.has(notification.android.channelId)) fault('A notification has no channel to show in.')
  if (phone.notice !== 'granted') return
  const seen = { at, body: asRead(notification.body), id: notification.id, title: asRead(notification.title) }
  shown.set(notification.id, { ...seen, notification })
  log.push(seen)
}

/** The system shows what has come due, whatever became of the app. */
export function presentDue() {
  const { scheduled } = phone.notifications
  for (const [id, { at, notification }] of [...scheduled].sort(([, one], [, other]) => one.at - other.at)) {
    if (at > Date.now()) continue
    scheduled.delete(id)
    present(notification, at)
  }
}

function call(work) {
  return native((...args) => {
    presentDue()

    return work(...args)
  })
}

function cancel(ids, isOnlyScheduled) {
  for (const id of ids) {
    phone.notifications.scheduled.delete(id)
    if (!isOnlyScheduled) phone.notifications.shown.delete(id)
  }
}

function settings() {
  return { authorizationStatus: { denied: -1, granted: 1, never_ask_again: 0 }[phone.notice] }
}

/** A tap from outside the app reaches it as a headless task on Android, and as the background event on iOS. */
export function sendTap(notification, wasOnScreen) {
  const event = { detail: { notification, pressAction: { id: 'default' } }, type: PRESS }
  if (wasOnScreen) DeviceEventEmitter.emit(FOREGROUND_EVENT, event)
  else if (isIos) DeviceEventEmitter.emit(BACKGROUND_EVENT, event)
  else void phone.process.headlessTasks.get(FOREGROUND_EVENT)()(event)
}

/** Android tells the app of each notification that it shows, off screen as a headless task. */
export function sendShown(notification) {
  return phone.process.headlessTasks.get(FOREGROUND_EVENT)()({ detail: { notification }, type: DELIVERED })
}

export const NotifeeApiModule = {
  addListener: () => undefined,
  cancelAllNotifications: call(() =>
    cancel([...phone.notifications.shown.keys(), ...phone.notifications.scheduled.keys()])
  ),
  cancelAllNotificationsWithIds: call((ids, type) => cancel(ids, type === ONLY_SCHEDULED)),
  cancelNotification: call(id => cancel([id])),
  cancelTriggerNotification: call(id => cancel([id], true)),
  createChannel: call(({ id }) => void phone.notifications.channels.add(id)),
  createTriggerNotification: call((notification, { alarmManager, timestamp }) => {
    if (isAndroid && !INEXACT_ALARMS.includes(alarmManager.type)) fault('The app asked for an exact alarm.')
    phone.notifications.scheduled.set(notification.id, { at: timestamp, notification })
  }),
  displayNotification: call(notification => present(notification, Date.now())),
  getConstants: () => ({ ANDROID_API_LEVEL: isAndroid ? 35 : 0 }),
  getNotificationSettings: call(settings),
  removeListeners: () => undefined,
  requestPermission: call(() => {
    if (phone.notice === 'denied') {
      phone.prompts.push('notice')
      // iOS asks only once.
      phone.notice = isIos && phone.answers.notice !== 'granted' ? 'never_ask_again' : phone.answers.notice
    }

    return settings()
  })
}
