import { useSession } from '@modules/session/session'
import type { Account } from '@pli/domain/api/accounts'
import { useEffect } from 'react'

import { refreshAccount } from './useCases/manageAccount'

/** The stored account at once, then the server's, since another device may have changed it. */
export function useAccount(): Account | null {
  useEffect(() => void refreshAccount().catch(() => undefined), [])

  return useSession(session => session.account)
}
