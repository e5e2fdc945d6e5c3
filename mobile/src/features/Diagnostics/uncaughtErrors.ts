/** React Native's own handler still runs, once the error is stored. Returns the function that stops watching. */
export function watchUncaughtErrors(onError: (error: unknown) => Promise<void>): () => void {
  const standard = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler((error, isFatal) => void onError(error).finally(() => standard(error, isFatal)))

  return () => ErrorUtils.setGlobalHandler(standard)
}
