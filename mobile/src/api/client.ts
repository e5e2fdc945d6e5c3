import { isRefusal } from '@pli/domain/api/errors'
import { createSignal } from '@utils/createSignal'

import { bearerHeaders, send, type Connection, type RequestOptions } from './http'

export { Unreachable } from './http'

let connection: Connection = { serverUrl: '', token: null }

/** The server no longer accepts the current token. */
export const tokenRefused = createSignal()

export function connect(next: Connection): void {
  connection = next
}

export function serverUrl(): string {
  return connection.serverUrl
}

export function authHeaders(): Record<string, string> {
  return bearerHeaders(connection)
}

/** Calls the backend as the signed-in user. Throws a `Refusal` when it says no, and `Unreachable` when it is silent. */
export async function request<T = void>(path: string, options?: RequestOptions): Promise<T> {
  const used = connection
  try {
    return await send<T>(used, path, options)
  } catch (error) {
    if (isRefusal(error, 'unauthenticated') && used.token && used.token === connection.token) tokenRefused.emit()
    throw error
  }
}
