/** React Native's own handler still runs, once the error is stored. */
export function watchUncaughtErrors(onError: (error: unknown) => Promise<void>): void {
  const standard = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler((error, isFatal) => void onError(error).finally(() => standard(error, isFatal)))
}
