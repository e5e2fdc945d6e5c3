import { mailChoiceSchema, mailStateSchema, type MailState } from '@pli/domain/api/mail'
import { SECOND } from '@pli/domain/time'

import { repeatWhileOpen } from '../http/lifecycle'
import type { App } from '../http/types'
import { queueMail } from '../mail/queueMail'
import { sendDueMail } from '../mail/sendDueMail'
import type { Services } from '../services'

const LOOK_EVERY = 20 * SECOND

function mailWhileOpen(app: App, services: Services): void {
  const scanned = new Map<string, number>()
  let isClosing = false
  app.addHook('preClose', async () => {
    isClosing = true
  })
  repeatWhileOpen(app, LOOK_EVERY, async () => {
    if (!isClosing) await queueMail(services, scanned)
    await sendDueMail(services, () => isClosing)
  })
}

export function mailRoutes(app: App, services: Services): void {
  const { database, mailer } = services
  const isOffered = mailer.delivery === 'email'
  const response = { 200: mailStateSchema }
  if (isOffered) mailWhileOpen(app, services)

  async function readState(userId: string): Promise<MailState> {
    const optOut = await database.selectFrom('mailOptOuts').selectAll().where('userId', '=', userId).executeTakeFirst()

    return { isOffered, isOn: !optOut }
  }

  app.get('/me/mail', { schema: { response, summary: 'Say whether the user gets mail about repairs' } }, ({ caller }) =>
    readState(caller.userId)
  )

  app.patch(
    '/me/mail',
    { schema: { body: mailChoiceSchema, response, summary: 'Turn mail about repairs on or off' } },
    async ({ body, caller: { userId } }) => {
      const optOut = database
        .insertInto('mailOptOuts')
        .values({ userId })
        .onConflict(conflict => conflict.doNothing())
      await (body.isOn ? database.deleteFrom('mailOptOuts').where('userId', '=', userId) : optOut).execute()

      return readState(userId)
    }
  )
}
