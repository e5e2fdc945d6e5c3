import { LIVE } from '@pli/domain/sync/live'
import { SECOND } from '@pli/domain/time'

import { bearerHeaders, type Connection } from './http'
import { startTimeLimit } from './timeLimit'

const SILENCE_LIMIT = LIVE.heartbeatMs + 15 * SECOND

/** Passes on each cursor that the server announces, until the stream ends, falls silent or is aborted. */
export async function hearChanges(
  connection: Connection,
  onCursor: (cursor: number) => void,
  signal: AbortSignal
): Promise<'ended' | 'unsupported'> {
  const silence = startTimeLimit(SILENCE_LIMIT, signal)
  try {
    const response = await fetch(connection.serverUrl + LIVE.path, {
      headers: { ...bearerHeaders(connection), accept: LIVE.type },
      signal: silence.signal
    })
    if (response.headers.get('content-type') !== LIVE.type) return response.status === 404 ? 'unsupported' : 'ended'
    const reader = response.body!.getReader()
    const decoder = new TextDecoder()
    let unread = ''
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      silence.renew()
      const lines = (unread + decoder.decode(chunk.value)).split('\n')
      unread = lines.pop()!
      for (const line of lines) if (line.startsWith('data:')) onCursor(Number(line.slice('data:'.length)))
    }

    return 'ended'
  } finally {
    silence.clear()
  }
}
