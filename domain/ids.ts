/**
 * A command has one random id, and what it creates derives its id from that one. The phone and the server thus agree
 * on ids, and a record shares its first character with its children, which keeps them in one storage bucket.
 */
export const ID_ALPHABET = '0123456789abcdefghijklmnopqrstuvwxyz'
export const ID_LENGTH = 16

/** Takes a source of random bytes, since Hermes and Node have different ones. */
export function makeId(randomBytes: (count: number) => Uint8Array): string {
  return Array.from(randomBytes(ID_LENGTH), byte => ID_ALPHABET[byte % ID_ALPHABET.length]).join('')
}

export function childId(commandId: string, index: number): string {
  return `${commandId}-${index}`
}

export function hazardIdOf(commandId: string, index: number): string {
  return `${commandId}-h${index}`
}

export function repairIdOf(sourceId: string): string {
  return `${sourceId}r`
}

export function eventIdOf(repairId: string, commandId: string): string {
  return `${repairId}_${commandId}`
}
