import { readFileSync } from 'node:fs'

export const PHOTO = readFileSync(new URL('fixture/photo.jpg', import.meta.url))

/** Sends a recorded request, and gives the reply's status with its JSON or else its type. `part` names an upload's file. */
export async function replay(serverUrl, { body, method, part, path, token }) {
  const form = part && new FormData()
  form?.set(part, new Blob([PHOTO]), 'photo')
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(body && { 'content-type': 'application/json' })
  }
  const response = await fetch(serverUrl + path, { body: form ?? JSON.stringify(body), headers, method })
  const type = response.headers.get('content-type')?.split(';')[0]

  return { body: type === 'application/json' ? await response.json() : type, status: response.status }
}
