function project(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`)

  return {
    displayName: platform,
    moduleNameMapper: {
      '^@(api|components|constants|database|device|features|hooks|modules|sync|utils)/(.*)$': '<rootDir>/src/$1/$2',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
      '^@rig$': '<rootDir>/rig/index.ts',
      '^@rig/(.*)$': '<rootDir>/rig/$1'
    },
    preset: `jest-expo/${platform}`,
    runtime: '<rootDir>/rig/runtime.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/rig/setup.ts'],
    // The tests on real input run only when FIELD_DATA names its folder.
    testMatch: [`**/__tests__/**/*.${process.env.FIELD_DATA ? 'field' : 'test'}.ts?(x)`],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    // These packages ship only ES modules or uncompiled source.
    transformIgnorePatterns: [
      '/node_modules/(?!([^/]*react-native|@?expo|@gorhom|@shopify|standard-navigation|fractional-indexing|nanoevents|p-limit|yocto-queue|yoga-layout))'
    ]
  }
}

module.exports = {
  maxWorkers: '100%',
  projects: ['ios', 'android'].map(project),
  testTimeout: 120_000,
  // A worker's heap grows with each file, and would pass Node's limit in a whole run.
  workerIdleMemoryLimit: '2GB'
}
