import { request } from '@modules/session/request'
import type { ImportChoices, Preview } from '@pli/domain/api/imports'
import { MINUTE } from '@pli/domain/time'

/** Long enough to send the largest file over a weak signal. */
const PATIENCE = 5 * MINUTE

export function requestPreview(bytes: Uint8Array, choices: ImportChoices): Promise<Preview> {
  const query = new URLSearchParams(Object.entries(choices).filter(([, value]) => value !== undefined))

  return request<Preview>(`/imports/preview?${query.toString()}`, { body: bytes, timeoutMs: PATIENCE })
}
