import { existsSync } from 'node:fs'
import { resolve } from 'node:path'

import { run } from './run.js'

const folder = resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? '')
if (!existsSync(resolve(folder, 'area/poles.csv'))) {
  console.error('Usage: npm run test:field -- DIR, where DIR holds area/, photos/, structures/, traces/ and vectors/.')
  process.exit(2)
}

run('node scripts/build.js')
run('npx playwright test --project field', { env: { FIELD_DATA: folder } })
run('npm run test:phone', { env: { FIELD_DATA: folder } })
