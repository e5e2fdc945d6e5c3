import { SECOND } from '@pli/domain/time'

/** A timer that fires this late was held up with the whole app. */
const LATE = 2 * SECOND

/**
 * Aborts its signal after so long without a `renew`. Time in a pocket does not count: a phone fires its overdue timers
 * on coming back, before the app has heard how a transfer went meanwhile.
 */
export function startTimeLimit(ms: number, outer?: AbortSignal) {
  const controller = new AbortController()
  let timer: ReturnType<typeof setTimeout> | undefined

  function renew(): void {
    const dueAt = Date.now() + ms
    clearTimeout(timer)
    timer = setTimeout(() => (Date.now() - dueAt > LATE ? renew() : controller.abort()), ms)
  }

  outer?.addEventListener('abort', () => controller.abort())
  renew()

  return { clear: () => clearTimeout(timer), renew, signal: controller.signal }
}
