import dns from 'node:dns'
import { once } from 'node:events'

import { SMTPServer } from 'smtp-server'
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest'

import { readSettings } from '../../settings'
import { createMailer, needsTls } from '../createMailer'

// Every name leads to the test's own server.
beforeAll(() => {
  vi.spyOn(dns.Resolver.prototype, 'resolve4').mockImplementation((_name, done) => done(null, ['127.0.0.1']))
  vi.spyOn(dns.Resolver.prototype, 'resolve6').mockImplementation((_name, done) => done(null, []))
})

/** Mails a code, and returns what the server received and whether that was encrypted. */
async function mailThrough(address, { offersTls }) {
  const received = []
  const server = new SMTPServer({
    allowInsecureAuth: true,
    closeTimeout: 100,
    disableReverseLookup: true,
    disabledCommands: offersTls ? [] : ['STARTTLS'],
    logger: false,
    onAuth({ username }, { secure }, done) {
      received.push(`password ${secure ? 'encrypted' : 'in the clear'}`)
      done(null, { user: username })
    },
    onData(stream, { secure }, done) {
      received.push(`code ${secure ? 'encrypted' : 'in the clear'}`)
      stream.resume().on('end', done)
    }
  })
  // A client that refuses the certificate hangs up.
  server.on('error', () => undefined)
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => new Promise(resolve => server.close(resolve)))
  const SMTP_URL = `smtp://mailer:secret@${address.replace('PORT', server.server.address().port)}`
  const mailer = createMailer(readSettings({ PUBLIC_URL: 'https://lines.example.com', SMTP_URL }))
  const failure = await mailer.sendCode('crew@example.com', '123456').catch(error => error.message)

  return { failure, received }
}

test.each(['mail.test:PORT', 'mail.test:PORT?ignoreTLS=true', '127.0.0.1:PORT?requireTLS=true'])(
  'nothing is sent to %s if it offers no STARTTLS',
  async address => {
    expect(await mailThrough(address, { offersTls: false })).toEqual({
      failure: expect.stringContaining('STARTTLS'),
      received: []
    })
  }
)

test("another machine's certificate must be valid, and mail then goes encrypted", async () => {
  expect(await mailThrough('mail.test:PORT', { offersTls: true })).toEqual({
    failure: expect.stringContaining('certificate'),
    received: []
  })
  expect(await mailThrough('mail.test:PORT?tls.rejectUnauthorized=false', { offersTls: true })).toEqual({
    received: ['password encrypted', 'code encrypted']
  })
})

test.each(['127.0.0.1:PORT', 'mail.test:PORT?requireTLS=false'])('%s needs no TLS', async address => {
  expect(await mailThrough(address, { offersTls: false })).toEqual({
    received: ['password in the clear', 'code in the clear']
  })
})

test.each([
  ['smtp://localhost', false],
  ['smtp://[::1]:25', false],
  ['smtp://127.0.0.1.example.com', true],
  ['smtp://localhost.example.com', true],
  ['smtp://localhost:secret@mail.example.com', true],
  ['smtp://10.0.0.5', true]
])('whether %s needs TLS is %s', (url, expected) => {
  expect(needsTls(url)).toBe(expected)
})
