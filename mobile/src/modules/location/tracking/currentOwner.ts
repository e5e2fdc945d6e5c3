import { useSession } from '@modules/session/session'

/** Who a consent given now would belong to. Null when nobody is signed in to a company. */
export function currentOwner(): string | null {
  const { account, serverUrl } = useSession.getState()

  return account?.companyId ? `${serverUrl} ${account.companyId} ${account.id}` : null
}
