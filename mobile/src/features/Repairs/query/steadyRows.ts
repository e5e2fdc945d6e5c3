import type { Repair } from '@pli/domain/repairs/records'
import type { Records } from '@pli/domain/sync/records'

export function isUnconfirmed(repair: Repair): boolean {
  return repair.version === 0
}

/** Changes with each move of a repair, but not with a comment or the server's confirmation. */
export function stageOf({ holdReason, id, status, turnId, withdrawnAt }: Repair): string {
  return `${id} ${status} ${turnId} ${holdReason} ${!withdrawnAt}`
}

/**
 * The rows on screen after the answer changed under them. No row moves or goes, and new ones join at the end.
 * Each stays the record that it was laid out for, so that its height holds too; its content is read live.
 * Only this device's own changes take effect at once: the user expects those.
 */
export function holdRows(
  records: Records,
  shown: readonly Repair[],
  answer: readonly Repair[],
  isOwn = isUnconfirmed
): readonly Repair[] {
  if (shown.length === 0) return answer
  // Records keep their identity until they change, so this leaves only the few that did.
  const [wasShown, isAnswered] = [new Set(shown), new Set(answer)]
  const unplaced = new Map(answer.filter(repair => !wasShown.has(repair)).map(repair => [repair.id, repair]))
  const rows: Repair[] = []
  for (const row of shown) {
    if (isAnswered.has(row)) {
      rows.push(row)
      continue
    }
    const current = records.get('repairs', row.id)
    const belongs = unplaced.delete(row.id)
    if (current && isOwn(current)) {
      if (belongs) rows.push(current)
    } else if (current) {
      rows.push(row)
    }
  }

  return [...rows, ...unplaced.values()]
}
