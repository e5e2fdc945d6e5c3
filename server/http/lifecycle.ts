import type { App } from './types'

/** A request under way at closing is answered, and its connection then ends, or it would be waited for while idle. */
export function drainOnClose(app: App): void {
  let isClosing = false
  app.addHook('preClose', async () => {
    isClosing = true
  })
  app.addHook('onSend', (_request, reply, payload, done) => {
    if (isClosing) void reply.header('connection', 'close')
    done(null, payload)
  })
  // A download's headers may have left before the closing began.
  app.addHook('onResponse', (request, _reply, done) => {
    if (isClosing) request.raw.socket.end()
    done()
  })
}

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
