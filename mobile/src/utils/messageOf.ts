/** What to tell the user about a failure. */
export function messageOf(failure: unknown): string {
  return failure instanceof Error && failure.message ? failure.message : 'That did not work. Try again.'
}
