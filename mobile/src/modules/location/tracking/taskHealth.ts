import { create } from 'zustand'

import type { TaskAccess } from '../locationAccess'

export type TaskHealth = TaskAccess & {
  /** Notifications are not allowed, so the phone cannot warn. */
  areAlertsBlocked: boolean
  /** The system's words when it last refused to start the task or to store its pings. */
  failure: string | null
}

/** What this process has learnt of the task. Unlike consent and pings, it is asked afresh and never stored. */
export const useTaskHealth = create<TaskHealth>(() => ({
  areAlertsBlocked: false,
  canOfferAlways: false,
  failure: null,
  isNoticeBlocked: false
}))
