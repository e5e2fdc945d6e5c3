export type StoredFile = { bytes: number; name: string; savedAt: number }

export type Transfer = { headers: Record<string, string>; onProgress: (fraction: number) => void; url: string }

/** Files fetched from the server. A file is there whole or not at all. */
export type DownloadFolder = {
  list(): Promise<StoredFile[]>
  remove(name: string): Promise<void>
  /** Resolves to the file's size. */
  save(name: string, transfer: Transfer): Promise<number>
  uriOf(name: string): Promise<string | null>
}
