export function watchUncaughtErrors(onError: (error: unknown) => Promise<void>): void {
  addEventListener('error', event => event.error && void onError(event.error))
  addEventListener('unhandledrejection', event => void onError(event.reason))
}
