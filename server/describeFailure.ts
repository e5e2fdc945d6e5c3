/** The cause, for the operator. Node wraps a failed `fetch`, and gives no message when each of a host's addresses fails. */
export function describeFailure(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeFailure).join(', ')
  if (error instanceof TypeError && error.cause) return describeFailure(error.cause)

  return error instanceof Error ? error.message : String(error)
}
