import { ROLE_LABELS } from '@pli/domain/labels'
import type { Member } from '@pli/domain/records'

/** "Lineman, Crew 2". */
export function describeRole({ crew, role }: Pick<Member, 'crew' | 'role'>): string {
  return crew ? `${ROLE_LABELS[role]}, ${crew}` : ROLE_LABELS[role]
}
