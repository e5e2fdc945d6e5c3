import { isRefusal } from '@pli/domain/api/errors'
import type { AttachmentKind, FileFailure } from '@pli/domain/attachments/records'
import type { PageRequest, SyncReply, SyncRequest } from '@pli/domain/sync/protocol'
import type { Table } from '@pli/domain/sync/tables'
import { MINUTE } from '@pli/domain/time'

import { bearerHeaders, readReply, send, Unreachable, type Connection, type RawReply, type Upload } from './http'
import { startTimeLimit } from './timeLimit'

export type Transport = {
  fetchPage(request: PageRequest): Promise<Table>
  isReachable(): Promise<boolean>
  /** Tells the server that a file is not coming. */
  reportFailure(kind: AttachmentKind, id: string, fileFailure: FileFailure): Promise<void>
  sync(request: SyncRequest): Promise<SyncReply>
  upload(kind: AttachmentKind, id: string, onProgress: (fraction: number) => void): Promise<void>
}

/** Long enough for a page of records on one bar of signal. */
export const PATIENCE = 2 * MINUTE

export function createTransport(
  connection: () => Promise<Connection>,
  uploadFile: (upload: Upload) => Promise<RawReply>
): Transport {
  async function post<T>(path: string, body: unknown, expectedField: keyof T & string): Promise<T> {
    const reply = await send<T | undefined>(await connection(), path, { body, timeoutMs: PATIENCE })
    if (!Array.isArray(reply?.[expectedField])) throw new Unreachable()

    return reply
  }

  async function upload(kind: AttachmentKind, id: string, onProgress: (fraction: number) => void): Promise<void> {
    const current = await connection()
    // A large file may take as long as it needs while its bytes keep moving.
    const stall = startTimeLimit(PATIENCE)
    const reply = await uploadFile({
      headers: bearerHeaders(current),
      id,
      onProgress(fraction) {
        stall.renew()
        onProgress(fraction)
      },
      signal: stall.signal,
      url: `${current.serverUrl}/${kind}?id=${id}`
    }).finally(stall.clear)
    if (readReply(reply) !== undefined) throw new Unreachable()
  }

  async function reportFailure(kind: AttachmentKind, id: string, fileFailure: FileFailure): Promise<void> {
    const options = { body: { fileFailure }, method: 'PATCH' } as const
    const reply = await send(await connection(), `/${kind}/${id}`, options).catch((error: unknown) => {
      // A server of the first release has no such route, and no field to keep this in.
      if (!isRefusal(error, 'not_found')) throw error
    })
    if (reply !== undefined) throw new Unreachable()
  }

  return {
    fetchPage: request => post<Table>('/sync/copy', request, 'rows'),
    isReachable: () =>
      connection()
        .then(current => send(current, '/health'))
        .then(
          () => true,
          () => false
        ),
    reportFailure,
    sync: request => post<SyncReply>('/sync', request, 'results'),
    upload
  }
}
