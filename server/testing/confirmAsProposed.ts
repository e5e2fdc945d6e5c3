import { proposeMembers, type MemberState } from '@pli/domain/api/restores'
import type { Member } from '@pli/domain/members/records'

import type { TestUser } from './testUser'

/** Confirms the members after a restore, as the one who was named, with what their device remembers. */
export async function confirmAsProposed(user: TestUser, remembered: Member[] = []): Promise<void> {
  const { members } = await user.call<{ members: MemberState[] }>('GET', '/restore/members')
  await user.call('POST', '/restore/members', { members: proposeMembers(members, remembered) })
}
