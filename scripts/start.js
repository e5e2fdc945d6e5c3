import { installIfNeeded, run } from './run.js'

await installIfNeeded()
run('node scripts/build.js')
await import('../dist/server/main.js')
