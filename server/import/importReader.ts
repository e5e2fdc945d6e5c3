import { buffer } from 'node:stream/consumers'

import { Refusal } from '@pli/domain/api/errors'

import { readImport } from './readImport'

// The process that `readApart` starts. It takes the file on its standard input and the choices as its argument.

try {
  const preview = await readImport(await buffer(process.stdin), JSON.parse(process.argv[2]!))
  process.stdout.write(JSON.stringify({ preview }))
} catch (error) {
  if (!(error instanceof Refusal)) throw error
  process.stdout.write(JSON.stringify({ reason: error.reason }))
}
