import { useSession } from '@modules/session/session'
import pLimit from 'p-limit'
import { create } from 'zustand'

import { listen, post, remove, removeAll } from './systemNotifications'
import type { LocalNotification } from './types'

/** So that a notification on its way cannot land after the clearing that should have taken it. */
const inTurn = pLimit(1)

const chores = new Map<string | undefined, () => Promise<void>>()

/** Where the last tap leads, until the company's screens are there to open it. */
export const useTappedLink = create<LocalNotification['link'] | null>(() => null)

/** Shows it now or at its time. It does nothing without the permission, or once the user has left the company. */
export function showNotification(notification: LocalNotification): Promise<void> {
  return inTurn(async () => {
    const { account, isRestored } = useSession.getState()
    // A launch for the location task alone reads no session.
    if (!isRestored || account?.companyId) await post(notification)
  })
}

/** Takes it away, whether it is shown or still to come. */
export function cancelNotification(id: string): Promise<void> {
  return inTurn(() => remove(id))
}

/** Android runs this when it shows that notification, and starts the app for it if need be. iOS does only on screen. */
export function whenShown(id: string, chore: () => Promise<void>): void {
  chores.set(id, chore)
}

/** Hears taps, and clears every notification at sign-out or removal, since they name the company's assets. */
export function superviseNotifications(): void {
  listen({ onShown: async id => chores.get(id)?.(), onTap: link => useTappedLink.setState(link, true) })

  useSession.subscribe(({ account, isRestored }, before) => {
    const hasLeft = !!before.account?.companyId && before.account.companyId !== account?.companyId
    // The process may have died between a sign-out and its clearing.
    const startsOutside = isRestored && !before.isRestored && !account?.companyId
    if (!hasLeft && !startsOutside) return
    useTappedLink.setState(null, true)
    void inTurn(removeAll)
  })
}
