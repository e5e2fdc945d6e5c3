import { existsSync } from 'node:fs'

import { run } from './run.js'

// npm runs this before it packs the product, which is also how it installs from a git URL.
if (existsSync('.git')) run('npx husky')
if (!process.env.PLI_SKIP_BUILD) run('node scripts/build.js')
