import { isIPv4 } from 'node:net'

import { CODE_MINUTES } from '@pli/domain/api/accounts'
import { SECOND } from '@pli/domain/time'
import { createTransport } from 'nodemailer'

import type { Output } from '../http/logging'
import type { Settings } from '../settings'
import type { News } from './writeDispatchMail'

export type Mailer = {
  /** Connects and signs in, and sends nothing. */
  check(): Promise<unknown>
  delivery: 'email' | 'terminal'
  sendCode(email: string, code: string): Promise<void>
  sendNews(email: string, news: News): Promise<void>
}

/** Shorter than the app's patience, so that the user hears of a dead mail server. */
const SMTP_TIMEOUT = 10 * SECOND

/** Left to itself, nodemailer sends the password and the codes in the clear to a server that offers no STARTTLS. */
export function needsTls(smtpUrl: string): boolean {
  const { hostname, searchParams } = new URL(smtpUrl)
  const isThisMachine =
    ['localhost', '[::1]'].includes(hostname.toLowerCase()) || (isIPv4(hostname) && hostname.startsWith('127.'))

  return searchParams.has('requireTLS') ? searchParams.get('requireTLS') !== 'false' : !isThisMachine
}

export function createMailer({ MAIL_FROM, PUBLIC_URL, SMTP_URL }: Settings, terminal: Output): Mailer {
  if (!PUBLIC_URL || !SMTP_URL) {
    return {
      async check() {},
      delivery: 'terminal',
      async sendCode(email, code) {
        terminal.write(`Sign-in code for ${email}: ${code}\n`)
      },
      async sendNews() {}
    }
  }
  const transport = createTransport({
    connectionTimeout: SMTP_TIMEOUT,
    dnsTimeout: SMTP_TIMEOUT,
    greetingTimeout: SMTP_TIMEOUT,
    requireTLS: needsTls(SMTP_URL),
    socketTimeout: SMTP_TIMEOUT,
    url: SMTP_URL
  })
  const { hostname } = new URL(PUBLIC_URL)
  const from = { address: MAIL_FROM ?? `no-reply@${hostname}`, name: 'Power Line Inspection' }

  return {
    check: () => transport.verify(),
    delivery: 'email',
    async sendCode(email, code) {
      await transport.sendMail({
        from,
        subject: `${code} is your Power Line Inspection code`,
        text: [
          `Your code for ${hostname} is ${code}.`,
          `It works once, for ${CODE_MINUTES} minutes. Do not pass it on.`,
          'If you did not ask for it, you can ignore this message.'
        ].join('\n\n'),
        to: { address: email, name: '' }
      })
    },
    async sendNews(email, news) {
      // The header keeps out-of-office replies from answering.
      const headers = { 'auto-submitted': 'auto-generated' }
      await transport.sendMail({ ...news, from, headers, to: { address: email, name: '' } })
    }
  }
}
