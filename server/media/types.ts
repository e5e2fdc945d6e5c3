import type { Readable } from 'node:stream'

export type StoredFile = { bytes: number; content: Readable }

/** Files by key. Keys come from `mediaKey`. */
export type Media = {
  /** Undefined if there is no such file. */
  read(key: string): Promise<StoredFile | undefined>
  /** Does nothing if there is no such file. */
  remove(key: string): Promise<void>
  /** Resolves when the whole file is durable. False if the key has a file already, which is left as it is. */
  write(key: string, content: Buffer): Promise<boolean>
}
