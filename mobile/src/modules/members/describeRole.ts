import type { Member } from '@pli/domain/members/records'
import { ROLE_LABELS } from '@pli/domain/members/rights'

/** "Lineman, Crew 2". */
export function describeRole({ crew, role }: Pick<Member, 'crew' | 'role'>): string {
  return crew ? `${ROLE_LABELS[role]}, ${crew}` : ROLE_LABELS[role]
}
