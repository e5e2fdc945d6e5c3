// expo/fetch, which is the global fetch on a phone: ExpoURLSessionTask.swift and NativeRequest.kt. Neither has a time
// limit of its own.

import { exchange } from '../network/link'
import { openStream } from '../network/streams'
import { phone } from '../phone'
import { deliver, native } from '../process'

const replies = new WeakMap()

class NativeResponse extends globalThis.expo.SharedObject {
  get _rawHeaders() {
    return Object.entries(replies.get(this).headers)
  }
  get status() {
    return replies.get(this).status
  }
  async arrayBuffer() {
    return new Uint8Array(replies.get(this).body).buffer
  }
  async startStreaming() {
    const owner = phone.process
    replies
      .get(this)
      .on('heard', chunk =>
        deliver(owner, () =>
          chunk ? this.emit('didReceiveResponseData', new Uint8Array(chunk)) : this.emit('didComplete')
        )
      )

    return null
  }
  cancelStreaming() {}
  async text() {
    return replies.get(this).body.toString()
  }
}

class NativeRequest {
  cancelling = new AbortController()

  constructor(response) {
    this.response = response
  }
  cancel() {
    this.cancelling.abort()
  }
  start = native(async (url, { headers, method }, body) => {
    const request = { body: body ? Buffer.from(body) : undefined, headers: Object.fromEntries(headers), method, url }
    const { signal } = this.cancelling
    const isStream = request.headers.accept === 'text/event-stream'
    replies.set(this.response, await (isStream ? openStream(request, signal) : exchange(request, { signal })))
  })
}

export const ExpoFetchModule = { NativeRequest, NativeResponse }
