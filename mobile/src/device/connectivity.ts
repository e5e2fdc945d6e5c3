import NetInfo from '@react-native-community/netinfo'

/** Calls back when the network comes or goes. It is a hint to try a sync, never a reason not to. */
export function watchConnectivity(serverUrl: string, onChange: () => void): () => void {
  // Left alone, NetInfo probes a Google host.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, useNativeReachability: false })

  return NetInfo.addEventListener(onChange)
}
