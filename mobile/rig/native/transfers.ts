// expo-file-system: FileSystemUploadTask, FileSystemDownloadTask and FileSystemDownload, each in Swift and Kotlin.

import { randomUUID } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync } from 'node:fs'
import { basename, dirname } from 'node:path'

import { sleep } from '../clock'
import { writeFile } from '../disk'
import { exchange } from '../network/link'
import { isAndroid, isIos, phone } from '../phone'
import { deliver, emit, native } from '../process'

const MULTIPART = 1
const isSuccess = ({ status }) => status >= 200 && status < 300

/** An iOS task is in a background session unless told otherwise, and that waits for a network for up to a week. */
function limitsOf({ sessionType }) {
  return isIos && sessionType !== 'foreground' ? { waitsForSignal: true } : { silenceLimitMs: 60_000 }
}

function asForm(file, { fieldName, mimeType, parameters }) {
  const [boundary, name] = [randomUUID(), basename(file.path)]
  const head = field => `--${boundary}\r\nContent-Disposition: form-data; name="${field}"`
  if (Object.values(parameters ?? {}).some(value => typeof value !== 'string')) throw new Error('Cannot cast to String')
  const fields = Object.entries(parameters ?? {}).map(([key, value]) => `${head(key)}\r\n\r\n${String(value)}\r\n`)
  // With no fieldName, both systems name the part after the file.
  const part = `${head(fieldName ?? name)}; filename="${name}"\r\nContent-Type: ${mimeType ?? 'application/octet-stream'}`
  const pieces = [`${fields.join('')}${part}\r\n\r\n`, readFileSync(file.ownPath), `\r\n--${boundary}--\r\n`]

  return {
    body: Buffer.concat(pieces.map(piece => Buffer.from(piece))),
    headers: { 'Content-Type': `multipart/form-data; boundary=${boundary}` }
  }
}

/** Android writes into the destination as bytes come, and leaves them on a failure. iOS moves the whole file there. */
async function download(url, to, { headers = {}, onProgress, ...options }) {
  const [path, owner] = [to.ownPath, phone.process]
  const reply = await exchange(
    { headers, method: 'GET', url },
    {
      ...options,
      onReceived(arriving, count) {
        if (!isSuccess(arriving) || owner !== phone.process) return
        if (isAndroid) writeFile(path, arriving.body.subarray(0, count))
        onProgress({ bytesWritten: count, totalBytes: Number(arriving.headers['content-length'] ?? -1) })
      }
    }
  )
  if (!isSuccess(reply)) throw new Error(`Unable to download a file: response has status ${reply.status}`)
  if (isIos && owner === phone.process) writeFile(path, reply.body)

  return to.uri
}

class Task {
  cancelling = new AbortController()
  listeners = new Set()
  owner = phone.process

  addListener(_, listener) {
    this.listeners.add(listener)

    return { remove: () => this.listeners.delete(listener) }
  }
  report = progress => deliver(this.owner, () => this.listeners.forEach(listener => listener(progress)))
  cancel() {
    this.cancelling.abort()
  }
  release() {
    this.cancel()
  }
}

class FileSystemUploadTask extends Task {
  /** It resolves whatever the status. */
  start = native(async (url, file, options) => {
    if (!file.exists) throw new Error('Unable to upload a file: File does not exist')
    // iOS treats a background transfer that starts off screen as discretionary, and may hold it for Wi-Fi and power.
    while (isIos && options.sessionType !== 'foreground' && !phone.isOnScreen) {
      await sleep(1000)
      this.cancelling.signal.throwIfAborted()
    }
    const content = options.uploadType === MULTIPART ? asForm(file, options) : { body: readFileSync(file.ownPath) }
    const reply = await exchange(
      { body: content.body, headers: { ...options.headers, ...content.headers }, method: options.httpMethod, url },
      {
        ...limitsOf(options),
        onSent: (bytesSent, totalBytes) => this.report({ bytesSent, totalBytes }),
        signal: this.cancelling.signal
      }
    )

    return { ...reply, body: reply.body.toString() }
  })
}

class FileSystemDownloadTask extends Task {
  start = native((url, to, options) => {
    mkdirSync(dirname(to.ownPath), { recursive: true })
    const { signal } = this.cancelling

    return download(url, to, { ...limitsOf(options), headers: options.headers, onProgress: this.report, signal })
  })
}

const plainDownloads = new Map()

export const transfers = {
  FileSystemDownloadTask,
  FileSystemUploadTask,
  cancelDownloadAsync: uuid => plainDownloads.get(uuid)?.abort(),
  downloadFileAsync: native((url, to, { headers, idempotent } = {}, uuid) => {
    if (existsSync(to.ownPath) && !idempotent) throw new Error('Destination already exists')
    plainDownloads.set(uuid, new AbortController())

    return download(url, to, {
      headers,
      onProgress: data => emit('FileSystem.downloadProgress', { data, uuid }),
      signal: plainDownloads.get(uuid).signal,
      // The defaults of a bare OkHttpClient and of URLSession.
      silenceLimitMs: isAndroid ? 10_000 : 60_000
    })
  })
}
