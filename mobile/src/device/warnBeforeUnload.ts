/** A phone has no tab to close. Returns the function that lifts the warning. */
export function warnBeforeUnload(): () => void {
  return () => undefined
}
