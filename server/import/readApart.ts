import { execFile } from 'node:child_process'
import { createRequire } from 'node:module'
import { extname } from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'

import { Refusal, type Reason } from '@pli/domain/api/errors'
import { checkImportSize, type ImportChoices, type Preview } from '@pli/domain/api/imports'
import { SECOND } from '@pli/domain/time'

const HEAP_MB = 768
const SECONDS = 60
const REPLY_BYTES = 64 * 1024 * 1024

/** The build puts the reader beside the server's bundle. Run from source, it needs the TypeScript loader. */
function readerArguments(): string[] {
  const extension = extname(import.meta.url)
  const reader = fileURLToPath(new URL(`importReader${extension}`, import.meta.url))
  if (extension !== '.ts') return [reader]

  return ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href, reader]
}

/** As `readImport`, in a process with limits on its memory and time, so that no file can stall or crash the server. */
export async function readApart(bytes: Buffer, choices: ImportChoices): Promise<Preview> {
  checkImportSize(bytes.length)
  const output = await new Promise<string>((resolve, reject) => {
    const reader = execFile(
      process.execPath,
      [`--max-old-space-size=${HEAP_MB}`, ...readerArguments(), JSON.stringify(choices)],
      { killSignal: 'SIGKILL', maxBuffer: REPLY_BYTES, timeout: SECONDS * SECOND },
      (error, stdout, stderr) => {
        if (!error) return resolve(stdout)
        const message = `Reading this file takes more than the limit of ${SECONDS} seconds or ${HEAP_MB} MB of memory. Split it, or save it as CSV.`
        const isOverLimit = !!error.signal || error.killed || stderr.includes('out of memory')

        return reject(isOverLimit ? new Refusal('too_large', { message }) : error)
      }
    )
    // A reader that dies early closes the pipe, and the callback says why.
    reader.stdin!.on('error', () => undefined).end(bytes)
  })
  const { preview, reason } = JSON.parse(output) as { preview: Preview; reason?: Reason }
  if (reason) throw new Refusal(reason.code, reason)

  return preview
}
