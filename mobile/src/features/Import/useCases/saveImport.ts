import type { Workspace } from '@database/workspace'
import { issueImport, type Issue } from '@pli/domain/assets/importing/issueImport'
import type { ImportPlan } from '@pli/domain/assets/importing/planImport'

/** A stored command, and how many of the plan's changes it carries. */
export type Issued = { count: number; id: string }

type Options = {
  /** For new lines that the file gives no voltage. */
  givenKv: number
  /** Takes all that has been stored so far. */
  onIssued: (issued: Issued[]) => void
}

/** The longest that storing may keep the screen from drawing. */
const SLICE_MS = 100

/** Stores a plan's commands, and lets the screen draw in between. */
export async function saveImport(
  workspace: Pick<Workspace, 'issue'>,
  plan: ImportPlan,
  { givenKv, onIssued }: Options
): Promise<void> {
  const issued: Issued[] = []
  let sliceStart = Date.now()

  const issue: Issue = async (type, input, count) => {
    const id = await workspace.issue(type, input)
    issued.push({ count, id })
    if (Date.now() - sliceStart > SLICE_MS) {
      onIssued([...issued])
      await new Promise(resolve => setTimeout(resolve))
      sliceStart = Date.now()
    }

    return id
  }

  await issueImport(issue, plan, givenKv).finally(() => onIssued(issued))
}
