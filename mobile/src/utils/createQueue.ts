/** Runs tasks one after another, each seeing what the one before it did. */
export function createQueue(): <T>(task: () => Promise<T>) => Promise<T> {
  let last: Promise<unknown> = Promise.resolve()

  return task => {
    const result = last.then(task)
    last = result.catch(() => undefined)

    return result
  }
}
