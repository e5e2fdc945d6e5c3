import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import * as z from 'zod'

import { fault } from '../faults'

// Holds each request to docs/api.md and to the server's /openapi.json, which promise less than the server tolerates.

const MANUAL = readFileSync(join(__dirname, '../../../docs/api.md'), 'utf8')
const FILE_ROUTES = ['POST /documents', 'POST /photos']
const parsers = new WeakMap()

function mismatch(schema, value) {
  if (!parsers.has(schema)) parsers.set(schema, z.fromJSONSchema(schema))
  const { error } = parsers.get(schema).safeParse(value)

  return error && z.prettifyError(error)
}

function findOperation(api, method, pathname) {
  const fits = path => new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`).test(pathname)
  const path = Object.keys(api.paths).find(each => fits(each) && api.paths[each][method.toLowerCase()])

  return { operation: api.paths[path]?.[method.toLowerCase()], route: `${method} ${path ?? pathname}` }
}

function readParts(body, contentType) {
  const boundary = /^multipart\/form-data; boundary=(.+)$/.exec(contentType)?.[1]
  const parts = boundary ? body.toString('latin1').split(`--${boundary}`).slice(1, -1) : []

  return parts.map(part => ({
    bytes: Buffer.from(part.slice(part.indexOf('\r\n\r\n') + 4, -2), 'latin1'),
    name: /; name="([^"]*)"/.exec(part)[1]
  }))
}

function* queryBreaches({ parameters = [] }, query) {
  const known = parameters.filter(parameter => parameter.in === 'query')
  for (const name of Object.keys(query)) if (!known.some(each => each.name === name)) yield `unknown parameter ${name}`
  for (const { name, required, schema } of known) {
    if (name in query) yield mismatch(schema, /integer|number/.test(schema.type) ? Number(query[name]) : query[name])
    else if (required) yield `no parameter ${String(name)}`
  }
}

function* breaches(operation, { body, query, route }, headers) {
  if (!operation || !MANUAL.includes(`\`${route}\``)) return yield 'no such route'
  if (operation.security.length > 0 && !/^Bearer \S+$/.test(headers.authorization)) yield 'no bearer token'
  yield* queryBreaches(operation, query)
  const schema = operation.requestBody?.content['application/json']?.schema
  if (FILE_ROUTES.includes(route)) {
    const names = body.map(part => part.name).join()
    if (names !== 'file') yield `the form must have one part, named "file", and has "${names}"`
  } else if (schema && !Buffer.isBuffer(body)) yield mismatch(schema, body)
  else if (schema && route !== 'POST /imports/preview') yield 'the body is not JSON'
}

/** Gives the request as a test reads it: `body` is the JSON, the form's parts, or else the bytes. */
export function holdToApi(api, { body: bytes, headers: given, method }, url) {
  const headers = Object.fromEntries(Object.entries(given).map(([name, value]) => [name.toLowerCase(), value]))
  const { operation, route } = findOperation(api, method, url.pathname)
  let body = bytes
  if (FILE_ROUTES.includes(route)) body = readParts(bytes, headers['content-type'])
  else if (bytes && headers['content-type'] === 'application/json') body = JSON.parse(bytes.toString())
  const seen = { body, path: url.pathname, query: Object.fromEntries(url.searchParams), route }
  for (const breach of breaches(operation, seen, headers)) if (breach) fault(`${route} breaks the API: ${breach}`)

  return seen
}
