import type { Workspace } from '@database/workspace'
import { LIMITS } from '@pli/domain/api/limits'
import { moveOn } from '@pli/domain/repairs/moves'
import type { Repair } from '@pli/domain/repairs/records'

/** Assigns any number of repairs, as the coordinator saw them, in commands that stay under the limit. */
export async function assignRepairs(
  { issue }: Pick<Workspace, 'issue'>,
  repairs: readonly Repair[],
  assigneeId: string
): Promise<void> {
  for (let from = 0; from < repairs.length; from += LIMITS.repairsPerCommand) {
    await issue('assignRepairs', {
      assigneeId,
      moves: repairs.slice(from, from + LIMITS.repairsPerCommand).map(moveOn)
    })
  }
}
