import type { Listeners, LocalNotification, NotificationPermission } from './types'

// Notifications are for a phone in a pocket. A page does not run there, so it shows none and asks for no permission.

export const CAN_NOTIFY = false

export async function post(_notification: LocalNotification): Promise<void> {}

export async function remove(_id: string): Promise<void> {}

export async function removeAll(): Promise<void> {}

export function listen(_listeners: Listeners): void {}

export function readNotificationPermission(): Promise<NotificationPermission> {
  return Promise.resolve('denied')
}

export const requestNotificationPermission = readNotificationPermission
