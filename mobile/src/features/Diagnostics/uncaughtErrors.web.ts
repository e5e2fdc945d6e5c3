export function watchUncaughtErrors(onError: (error: unknown) => Promise<void>): () => void {
  const watch = new AbortController()
  addEventListener('error', event => event.error && void onError(event.error), { signal: watch.signal })
  addEventListener('unhandledrejection', event => void onError(event.reason), { signal: watch.signal })

  return () => watch.abort()
}
