import { request } from '@modules/session/request'
import { useSession } from '@modules/session/session'

import { changeTracking, useTracking } from './tracking'

/**
 * Tells the account whether its user last turned tracking on or off. Nothing reads that back, so it can never start
 * tracking on another phone. A failure is left for the next return to the app.
 */
export async function reportChoice(): Promise<void> {
  const { consent, isUnreported } = useTracking.getState()
  if (!isUnreported || !useSession.getState().account) return
  try {
    await request('/me', { body: { bgLocationEnabled: !!consent }, method: 'PATCH' })
  } catch {
    return
  }
  changeTracking({ isUnreported: !!consent !== !!useTracking.getState().consent })
}
