// Adds to app.json what depends on the build's settings. docs/phone-builds.md describes them.

const LOCAL_HOST = /^(localhost|.+\.local|(10|127)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/

function readServer(address) {
  if (!address) return null
  const server = URL.canParse(address) ? new URL(address) : null
  if (server?.protocol === 'https:' || (server?.protocol === 'http:' && LOCAL_HOST.test(server.hostname))) return server

  throw new Error(`EXPO_PUBLIC_SERVER_URL must start with https://, or with http:// on a private network: ${address}`)
}

module.exports = ({ config }) => {
  const server = readServer(process.env.EXPO_PUBLIC_SERVER_URL)
  const allowsPlainHttp = server?.protocol === 'http:'
  const appId = process.env.APP_ID || 'com.example.powerlineinspection'

  return {
    ...config,
    android: { ...config.android, package: appId },
    ios: {
      ...config.ios,
      associatedDomains: server?.protocol === 'https:' ? [`webcredentials:${server.hostname}`] : undefined,
      bundleIdentifier: appId,
      infoPlist: {
        ...config.ios.infoPlist,
        ...(allowsPlainHttp && { NSLocalNetworkUsageDescription: 'Your company’s server is on this network.' })
      }
    },
    // First in the list, since plugins change the native files from last to first.
    plugins: [['./plugins/withOnlyWhatIsUsed', { allowsPlainHttp }], ...config.plugins]
  }
}
