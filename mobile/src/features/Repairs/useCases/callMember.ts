import { showToast } from '@components/Overlays/overlays'
import type { Member } from '@pli/domain/members/records'
import { openURL } from 'expo-linking'

export function isCallable(member: Member | undefined): member is Member {
  return !!member?.phoneE164 && member.removedAt === null
}

/** The one who synced last comes first, as the likeliest to be at work. */
export function callableCoordinators(members: readonly Member[]): Member[] {
  return members
    .filter(member => member.role === 'tlc' && isCallable(member))
    .sort((a, b) => (b.lastSyncAt ?? 0) - (a.lastSyncAt ?? 0))
}

export function callMember({ name, phoneE164 }: Member): void {
  openURL(`tel:${phoneE164}`).catch(() => showToast(`This device cannot place calls. ${name} is at ${phoneE164}.`))
}
