export function turnOffNetworkProbes(): void {}

/** NetInfo listens only to `navigator.connection` where there is one, which misses going on and off line. */
export function watchConnectivity(onChange: () => void): () => void {
  const watch = new AbortController()
  for (const event of ['online', 'offline', 'focus']) window.addEventListener(event, onChange, { signal: watch.signal })

  return () => watch.abort()
}

export function watchReconnection(onReturn: () => void): () => void {
  window.addEventListener('online', onReturn)

  return () => window.removeEventListener('online', onReturn)
}
