import { happen, wait } from './clock'
import { launch, startWithNoScreen } from './lifeCycle'
import { presentDue, sendShown, sendTap } from './native/notifications'
import { isAndroid, phone } from './phone'

/** What lies in the phone's list of notifications now, each as `{ at, body, id, title }`. */
export function shownNotifications() {
  presentDue()

  return [...phone.notifications.shown.values()].map(({ at, body, id, title }) => ({ at, body, id, title }))
}

/** Every notification that the phone has sounded, in order, including those that have gone since. */
export function soundedNotifications() {
  presentDue()

  return phone.notifications.log
}

/** Lets time pass until the next scheduled notification shows. Android starts the app for it, if need be. */
export async function waitForNotification() {
  const [{ at, notification }] = [...phone.notifications.scheduled.values()].sort((one, other) => one.at - other.at)
  await wait(at - Date.now())
  presentDue()
  if (!isAndroid) return
  await happen(() => {
    if (!phone.process) startWithNoScreen()

    return sendShown(notification)
  })
}

/** Taps the last notification whose title matches. Gives the app's address, as `launch` does. */
export async function tapNotification(title) {
  const seen = shownNotifications().findLast(each => each.title.match(title))
  if (!seen) throw new Error(`No notification is titled ${title}.`)
  const { notification } = phone.notifications.shown.get(seen.id)
  phone.notifications.shown.delete(seen.id)
  await happen(() => {
    if (!phone.process) startWithNoScreen()
    sendTap(notification, phone.isOnScreen)
  })
  const address = await launch()
  await wait()

  return address
}
