import { useMayBeEvicted } from './eviction'

const LAST_CLAIM = 'last-tab-claim'

/** Above every earlier claim, whatever the clock has done since. The fraction parts tabs that start together. */
function nextClaim(): number {
  const claim = Math.max(Date.now(), Number(localStorage.getItem(LAST_CLAIM)) + 1) + Math.random()
  localStorage.setItem(LAST_CLAIM, String(claim))

  return claim
}

/**
 * Takes the stores from any other tab, and calls back when a newer tab takes them. Returns the release. Web Locks would
 * not do: a page that is served over plain HTTP has none.
 */
export function claimStores(name: string, onTaken: () => void): () => void {
  const channel = new BroadcastChannel(name)
  const claim = nextClaim()
  // Tabs restored together hear each other, and only the lower claim gives way.
  channel.onmessage = ({ data }: MessageEvent<number>) => (data >= claim ? onTaken() : channel.postMessage(claim))
  channel.postMessage(claim)
  // Without this, a browser short of space may evict unsent work. It exists on secure origins only.
  void Promise.resolve(navigator.storage?.persist())
    .catch(() => false)
    .then(isGranted => useMayBeEvicted.setState(!isGranted, true))

  return () => channel.close()
}
