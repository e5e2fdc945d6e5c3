// expo/fetch, which is the global fetch on a phone: ExpoURLSessionTask.swift and NativeRequest.kt. Neither has a time
// limit of its own.

import { exchange } from '../network/link'
import { native } from '../process'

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
    replies.set(this.response, await exchange(request, { signal: this.cancelling.signal }))
  })
}

export const ExpoFetchModule = { NativeRequest, NativeResponse }
