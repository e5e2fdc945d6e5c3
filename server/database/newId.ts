import { randomBytes } from 'node:crypto'

import { makeId } from '@pli/domain/ids'

export function newId(): string {
  return makeId(randomBytes)
}
