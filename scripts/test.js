import { installIfNeeded, run } from './run.js'

await installIfNeeded()
run('npx vitest run --project unit')
run('npm run test:phone')
