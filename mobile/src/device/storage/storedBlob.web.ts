/** A file in IndexedDB. A Blob stays on disk until it is read, but a private window in Safari refuses to store one. */
export type StoredBlob = Blob | { bytes: ArrayBuffer; size: number; type: string }

export async function storeBlob(blob: Blob, write: (stored: StoredBlob) => Promise<void>): Promise<void> {
  try {
    await write(blob)
  } catch {
    await write({ bytes: await blob.arrayBuffer(), size: blob.size, type: blob.type })
  }
}

export function toBlob(stored: StoredBlob): Blob {
  return stored instanceof Blob ? stored : new Blob([stored.bytes], { type: stored.type })
}
