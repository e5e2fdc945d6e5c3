/** What the system lets the app know of its position. */
export type LocationAccess = {
  /** False once only the system's settings can grant the permission. */
  canAsk: boolean
  isApproximate: boolean
  isServiceOn: boolean
  permission: 'denied' | 'granted' | 'undetermined'
}
