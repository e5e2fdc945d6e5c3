type RejectionTracking = { allRejections: boolean; onUnhandled: (id: number, reason: unknown) => void }
type Hermes = { enablePromiseRejectionTracker?: (options: RejectionTracking) => void }

/** React Native's own handler still runs, once the error is stored. */
export function watchUncaughtErrors(onError: (error: unknown) => Promise<void>): void {
  const standard = ErrorUtils.getGlobalHandler()
  const handle = (error: unknown, isFatal?: boolean) => void onError(error).finally(() => standard(error, isFatal))
  ErrorUtils.setGlobalHandler(handle)

  // React Native turns this tracker on only in a development build.
  const { HermesInternal: hermes } = globalThis as { HermesInternal?: Hermes }
  hermes?.enablePromiseRejectionTracker?.({ allRejections: true, onUnhandled: (_, reason) => handle(reason, false) })
}
