import { open } from 'node:fs/promises'

/** For `catch`: passes over the failure with this code, and no other. */
export function ignoring(code: string): (error: NodeJS.ErrnoException) => undefined {
  return error => {
    if (error.code !== code) throw error

    return undefined
  }
}

async function flush(path: string, flags: string): Promise<void> {
  const handle = await open(path, flags)
  await handle.sync().finally(() => handle.close())
}

export function flushFile(path: string): Promise<void> {
  return flush(path, 'r+')
}

/** Makes the names in a folder outlast a power cut. Windows has no such call. */
export async function flushFolder(path: string): Promise<void> {
  if (process.platform !== 'win32') await flush(path, 'r')
}
