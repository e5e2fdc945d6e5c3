import { once } from 'node:events'

import { SMTPServer } from 'smtp-server'

/** A real SMTP server on a free loopback port, which keeps what it is sent. */
export async function startMailServer() {
  const messages = []
  const server = new SMTPServer({
    allowInsecureAuth: true,
    closeTimeout: 100,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onAuth: ({ password, username }, _session, done) =>
      done(password === 'mail-secret' ? null : new Error('Refused'), { user: username }),
    async onData(stream, { envelope }, done) {
      const text = Buffer.concat(await stream.toArray()).toString()
      messages.push({ from: envelope.mailFrom.address, text, to: envelope.rcptTo.map(each => each.address) })
      done()
    },
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('bounce') ? new Error(`No mailbox ${address}`) : null)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  return {
    close: () => new Promise(resolve => server.close(resolve)),
    codeFor: email => messages.findLast(({ to }) => to.includes(email))?.text.match(/is (\d{6})\./)[1],
    messages,
    url: `smtp://mailer:mail-secret@127.0.0.1:${server.server.address().port}`
  }
}
