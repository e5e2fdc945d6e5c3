import { writeFileSync } from 'node:fs'

import { COMMANDS } from '@pli/domain/sync/commands'
import { partsOf } from '@pli/domain/sync/inputVersions'
import { FIELDS } from '@pli/domain/sync/tables'

// Run at each release: `npx tsx tests/upgrade/make/recordShapes.ts`. The tests then hold later code to these shapes.

const inputs = Object.entries(COMMANDS).flatMap(([type, { schema }]) =>
  [...partsOf(schema).versions].map(([path, version]) => [type + path, version])
)
const fields = Object.entries(FIELDS).flatMap(([kind, types]) =>
  Object.entries(types).map(([field, type]) => [`${kind}.${field}`, type])
)
const shapes = { fields: Object.fromEntries(fields), inputs: Object.fromEntries(inputs) }
writeFileSync(new URL('../fixture/shapes.json', import.meta.url), `${JSON.stringify(shapes, null, 1)}\n`)
