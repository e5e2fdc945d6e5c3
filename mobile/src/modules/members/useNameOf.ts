import { useAllRecords } from '@modules/workspace/useRecords'

export type NameOf = (memberId: string | null) => string

export function useNameOf(): NameOf {
  const members = useAllRecords('members')

  return memberId => members.find(member => member.id === memberId)?.name ?? 'a former member'
}
