import type { App } from './types'

/** Runs a chore when the server starts listening and then at each interval. Closing waits for a run under way. */
export function repeatWhileOpen(app: App, interval: number, chore: () => Promise<unknown>): void {
  let timer: NodeJS.Timeout | undefined
  let running: Promise<unknown> = Promise.resolve()
  function run(): void {
    running = running.then(chore).catch((error: unknown) => app.log.error({ err: error }, 'A periodic chore failed'))
  }
  app.addHook('onListen', async () => {
    run()
    timer = setInterval(run, interval).unref()
  })
  app.addHook('preClose', async () => {
    clearInterval(timer)
    await running
  })
}
