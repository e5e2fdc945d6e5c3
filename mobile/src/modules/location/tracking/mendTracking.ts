import { readNotificationPermission, requestNotificationPermission } from '@modules/notifications/systemNotifications'
import { router } from 'expo-router'

import { askForPosition } from '../position'
import { openLocationSettings } from '../systemLocation'
import { openBatterySettings, requestAlways, requestNotice } from './locationTask'
import { reconcileTracking } from './reconcileTracking'
import { changeTracking } from './tracking'

export function dismissInterruption(): void {
  changeTracking({ interruption: null })
}

const REMEDIES = {
  allowAlerts: requestNotificationPermission,
  async allowAlertsOrOpenSettings() {
    const canAsk = (await readNotificationPermission()) === 'undetermined'
    await (canAsk ? requestNotificationPermission() : openLocationSettings?.('app'))
  },
  allowAlways: requestAlways,
  allowLocation: askForPosition,
  allowNotice: requestNotice,
  async allowNoticeOrOpenSettings() {
    if (!(await requestNotice())) await openLocationSettings?.('app')
  },
  async openBatterySettings() {
    await openBatterySettings()
    dismissInterruption()
  },
  openSettings: () => openLocationSettings?.('app'),
  restart: () => {},
  turnOn: () => router.push('/location/consent')
}

export type Remedy = keyof typeof REMEDIES

/** Applies a remedy, then rechecks. One that leaves for the system's settings is rechecked again on return. */
export async function mendTracking(remedy: Remedy): Promise<void> {
  await REMEDIES[remedy]()
  await reconcileTracking()
}
