import { resolve } from 'node:path'
import { defineConfig } from 'vitest/config'

export default defineConfig({
  resolve: {
    alias: [
      {
        find: /^@(api|constants|database|features|modules|sync|utils)\//,
        replacement: `${resolve(import.meta.dirname, 'mobile/src')}/$1/`
      }
    ]
  },
  test: {
    hookTimeout: 120_000,
    // The default leaves one core idle, which is half of a small machine.
    maxWorkers: '100%',
    projects: [
      { extends: true, test: { include: ['{domain,server,tests/sim,tests/upgrade}/**/*.test.ts'], name: 'unit' } },
      { extends: true, test: { include: ['tests/operation/**/*.test.ts'], name: 'operation' } },
      { extends: true, test: { include: ['tests/package/**/*.test.ts'], name: 'package' } }
    ],
    testTimeout: 120_000
  }
})
