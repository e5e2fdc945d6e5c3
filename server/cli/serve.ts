import type { AddressInfo } from 'node:net'

import { SECOND } from '@pli/domain/time'

import { describeFailure } from '../describeFailure'
import { isLoopback } from '../http/isLoopback'
import { isDeployed, type Settings } from '../settings'

const DRAIN_TIME = 25 * SECOND
const CLOSING_TIME = 2 * SECOND

function addressOf({ HOST }: Settings, { port }: AddressInfo): string {
  // Passkeys work at localhost and not at an IP address.
  const host = ['0.0.0.0', '::'].includes(HOST) ? 'localhost' : HOST

  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`
}

export async function serve(settings: Settings): Promise<void> {
  // Loading the server takes longer than the other commands take to run.
  const { createApp } = await import('../app')
  const { app, services } = await createApp(settings)
  try {
    await app.listen({ host: settings.HOST, port: settings.PORT })
  } catch (error) {
    await app.close()
    const { message } = error as Error
    throw new Error(`Cannot listen with HOST=${settings.HOST} and PORT=${settings.PORT}: ${message}`, { cause: error })
  }
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      // A stalled upload must not outlast the supervisor's patience. The phone sends it again.
      setTimeout(() => app.server.closeAllConnections(), DRAIN_TIME).unref()
      // Nor may a database or a store that has stopped answering. Whatever was acknowledged is on disk.
      setTimeout(() => process.exit(), DRAIN_TIME + CLOSING_TIME).unref()
      void app.close()
    })
  }
  const listening = app.server.address() as AddressInfo
  const mode = isDeployed(settings)
    ? `Users reach it at ${settings.PUBLIC_URL}`
    : 'Local mode: sign-in codes are printed here.'
  process.stdout.write(`Power Line Inspection is at ${addressOf(settings, listening)}\n${mode}\n`)
  if (!isDeployed(settings) && !isLoopback(listening.address)) {
    process.stdout.write(`From another machine, the sample company needs this code: ${services.sampleCode}\n`)
  }
  // Sessions and passkeys work without mail, so the server goes on.
  await services.mailer.check().catch((error: Error) => {
    process.stderr.write(`Sign-in codes cannot be mailed through SMTP_URL: ${describeFailure(error)}\n`)
  })
}
