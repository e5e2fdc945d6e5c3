/** What the system lets the app know of its position. */
export type LocationAccess = {
  /** False once only the system's settings can grant the permission. */
  canAsk: boolean
  isApproximate: boolean
  isServiceOn: boolean
  permission: 'denied' | 'granted' | 'undetermined'
}

/** What the background task needs besides. */
export type TaskAccess = {
  /** iOS relaunches a closed app for its task only under "Always". */
  canOfferAlways: boolean
  /** Android 13 and later hide the service's notice without the notification permission. */
  isNoticeBlocked: boolean
}
