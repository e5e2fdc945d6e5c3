import { send, Unreachable, type Connection, type RequestOptions } from '@api/http'
import { isRefusal } from '@pli/domain/api/errors'

import { expireSession, useSession } from './session'
import { readToken } from './tokenVault'

/** The one way from the session to a request: calls, sync, file transfers and map tiles all start here. */
export function currentConnection(): Connection {
  const { account, serverUrl, token: known } = useSession.getState()
  const token = account && (known ?? readToken())
  // With the keychain locked, a request would be refused, and that would sign the user out.
  if (account && !token) throw new Unreachable()

  return { serverUrl, token: token ?? null }
}

/** Calls the backend as the signed-in user. Throws a `Refusal` when it says no, and `Unreachable` when it is silent. */
export async function request<T = void>(path: string, options?: RequestOptions): Promise<T> {
  const connection = currentConnection()
  try {
    return await send<T>(connection, path, options)
  } catch (error) {
    const isCurrent = connection.token !== null && connection.token === currentConnection().token
    if (isRefusal(error, 'unauthenticated') && isCurrent) void expireSession()
    throw error
  }
}
