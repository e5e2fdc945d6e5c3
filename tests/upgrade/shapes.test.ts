import { COMMANDS } from '@pli/domain/sync/commands'
import { partsOf } from '@pli/domain/sync/inputVersions'
import { FIELDS } from '@pli/domain/sync/tables'
import { expect, test } from 'vitest'
import * as z from 'zod'

import released from './fixture/shapes.json'

const today = Object.fromEntries(
  Object.entries(COMMANDS).flatMap(([type, { schema }]) =>
    [...partsOf(schema).versions].map(([path, version]) => [type + path, version])
  )
)
const nextVersion = Math.max(...Object.values(released.inputs)) + 1

function requiredIn(node, path) {
  const inner = [...(node.anyOf ?? node.oneOf ?? []), ...(node.items ? [node.items] : [])]

  return [
    ...(node.required ?? []).map(name => [path, `${path}.${name}`]),
    ...inner.flatMap(each => requiredIn(each, path)),
    ...Object.entries(node.properties ?? {}).flatMap(([name, field]) => requiredIn(field, `${path}.${name}`))
  ]
}

test(`each new command or field of an input is marked since(${nextVersion}, …), and each new value with valuesSince`, () => {
  const unmarked = Object.keys(today).filter(part => !(part in released.inputs) && today[part] < nextVersion)

  expect(unmarked).toEqual([])
})

test('each released part of an input is still read, at the version that it had', () => {
  expect(today).toMatchObject(released.inputs)
})

test('a field that is added to a released input is optional', () => {
  const required = Object.entries(COMMANDS).flatMap(([type, { schema }]) =>
    requiredIn(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), type)
  )

  expect(required.filter(([parent, field]) => parent in released.inputs && !(field in released.inputs))).toEqual([])
})

test('each released field of a record keeps its name and type', () => {
  for (const [name, type] of Object.entries(released.fields)) expect(FIELDS).toHaveProperty(name, type)
})
