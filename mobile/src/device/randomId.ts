import { makeId } from '@pli/domain/ids'
import { getRandomBytes } from 'expo-crypto'

export function newId(): string {
  return makeId(getRandomBytes)
}
