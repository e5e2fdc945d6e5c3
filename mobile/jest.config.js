const FAKES = {
  '@maplibre/maplibre-react-native': 'fakes/mapLibre',
  'expo-location': 'location/expoLocation',
  'expo-secure-store': 'fakes/secureStore',
  'expo-task-manager': 'location/expoTaskManager',
  'react-native-mmkv': 'fakes/mmkv'
}

function project(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`)

  return {
    displayName: platform,
    moduleNameMapper: {
      ...Object.fromEntries(Object.entries(FAKES).map(([name, file]) => [`^${name}$`, `<rootDir>/jest/${file}.ts`])),
      '^@(api|components|constants|database|device|features|hooks|modules|sync|utils)/(.*)$': '<rootDir>/src/$1/$2',
      '^@assets/(.*)$': '<rootDir>/assets/$1'
    },
    preset: `jest-expo/${platform}`,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/jest/setup.ts'],
    testMatch: ['**/__tests__/**/*.test.ts?(x)'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    // These packages ship only ES modules or uncompiled source.
    transformIgnorePatterns: [
      '/node_modules/(?!([^/]*react-native|@?expo|@gorhom|@shopify|standard-navigation|fractional-indexing))'
    ]
  }
}

module.exports = { maxWorkers: '100%', projects: ['ios', 'android'].map(project), testTimeout: 120_000 }
