import type { Readable } from 'node:stream'

export type StoredFile = { bytes: number; content: Readable }

/** Files by key. Keys come from `mediaKey`. */
export type Media = {
  /** Fails if the store cannot be reached. It writes nothing. */
  check(): Promise<void>
  /** Undefined if there is no such file. */
  read(key: string): Promise<StoredFile | undefined>
  /** Does nothing if there is no such file. */
  remove(key: string): Promise<void>
  /** Takes a file from `withPartialFile`, and resolves when it is durable. A key that has a file keeps that one. */
  write(key: string, path: string): Promise<void>
}
