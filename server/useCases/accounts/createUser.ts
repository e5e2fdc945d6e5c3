import type { SignUp } from '@pli/domain/api/accounts'

import { newId } from '../../database/newId'
import type { Store } from '../../services'

type NewUser = SignUp & { id?: string; isEmailConfirmed: boolean }

export async function createUser(
  { database, now }: Store,
  { email, id = newId(), isEmailConfirmed, profile }: NewUser
): Promise<string> {
  await database
    .insertInto('users')
    .values({
      bgLocationEnabled: 0,
      companyId: null,
      countryCode: profile.countryCode,
      createdAt: now(),
      email,
      id,
      isEmailConfirmed: isEmailConfirmed ? 1 : 0,
      name: profile.name,
      phoneE164: profile.phone
    })
    .execute()

  return id
}
