import { randomInt } from 'node:crypto'

import { CODE_LENGTH, CODE_MINUTES } from '@pli/domain/api/accounts'
import { Refusal } from '@pli/domain/api/errors'
import { MINUTE } from '@pli/domain/time'

import type { Services } from '../../services'
import { countAttempt } from '../countAttempt'
import { hashSecret } from './hashSecret'

/** Never looks at the accounts, so neither the reply nor its timing tells whether the address has one. */
export async function sendCode(services: Services, email: string, network: string): Promise<void> {
  await countAttempt(services, 'codeRequestsPerNetwork', network)
  await countAttempt(services, 'codeRequestsPerEmail', email)
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0')
  const fresh = { codeHash: hashSecret(code), expiresAt: services.now() + CODE_MINUTES * MINUTE, tries: 0 }
  await services.database
    .insertInto('codes')
    .values({ ...fresh, email })
    .onConflict(conflict => conflict.column('email').doUpdateSet(fresh))
    .execute()
  try {
    await services.mailer.sendCode(email, code)
  } catch (error) {
    services.log.error({ err: error }, 'The mail server did not take a sign-in code')
    throw new Refusal('unavailable', {
      message: 'The code could not be mailed. Check the address, or try again later.'
    })
  }
}
