/** Takes the stores from any other tab, and calls back when a newer tab takes them. Returns the release. */
export function claimStores(name: string, onTaken: () => void): () => void {
  const channel = new BroadcastChannel(name)
  const claimedAt = performance.timeOrigin + performance.now()
  // Tabs restored together hear each other, and only the older claim gives way.
  channel.onmessage = ({ data }: MessageEvent<number>) =>
    data > claimedAt ? onTaken() : channel.postMessage(claimedAt)
  channel.postMessage(claimedAt)
  // Without this, a browser short of space may evict unsent work. It exists on secure origins only.
  void navigator.storage?.persist()

  return () => channel.close()
}
