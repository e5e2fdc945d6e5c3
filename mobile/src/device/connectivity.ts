import NetInfo from '@react-native-community/netinfo'

/** Left alone, NetInfo polls a Google host, which keeps the radio awake. Call it before anything watches. */
export function turnOffNetworkProbes(): void {
  NetInfo.configure({ reachabilityShouldRun: () => false })
}

/** Calls back when the network comes or goes. It is a hint to try a sync, never a reason not to. */
export function watchConnectivity(onChange: () => void): () => void {
  let known: string | undefined

  // Android also reports a change between 3G, 4G and 5G.
  return NetInfo.addEventListener(({ isConnected, isInternetReachable, type }) => {
    const network = `${type} ${isConnected} ${isInternetReachable}`
    if (network !== known) onChange()
    known = network
  })
}

/** Calls back when a network returns after there was none. */
export function watchReconnection(onReturn: () => void): () => void {
  let wasConnected: boolean | null = null

  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && wasConnected === false) onReturn()
    wasConnected = isConnected
  })
}
