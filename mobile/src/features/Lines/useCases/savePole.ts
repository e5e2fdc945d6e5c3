import { askToConfirm } from '@components/Overlays/overlays'
import type { Workspace } from '@database/workspace'
import { poleNumberKey, polesOfLine } from '@pli/domain/assets/poleRules'
import type { Pole } from '@pli/domain/assets/records'
import { childId } from '@pli/domain/ids'
import type { InputOf } from '@pli/domain/sync/commands'

type PoleChanges = InputOf<'editPoles'>['edits'][number]['changes']

/** The command about this pole that the server refused, and what it asked for. */
export function findRefused({ entryOf }: Workspace, poleId: string) {
  const { command, refusal } = entryOf(poleId) ?? {}
  if (!command || !refusal) return undefined
  if (command.type === 'addPoles') {
    const input = command.input as InputOf<'addPoles'>
    const correct = (changes: PoleChanges) => ({
      ...input,
      poles: input.poles.map((pole, index) => (childId(command.id, index) === poleId ? { ...pole, ...changes } : pole))
    })

    return { changes: {} as PoleChanges, commandId: command.id, correct }
  }
  if (command.type !== 'editPoles') return undefined
  const { edits } = command.input as InputOf<'editPoles'>
  const own = edits.find(edit => edit.poleId === poleId)
  const correct = (changes: PoleChanges) => ({
    edits: edits.map(edit => (edit === own ? { changes: { ...edit.changes, ...changes }, poleId } : edit))
  })

  return own && { changes: own.changes, commandId: command.id, correct }
}

/** Saves changes to a pole, and offers a swap if its new number is taken. False if the user declines that. */
export async function savePole(workspace: Workspace, pole: Pole, changes: PoleChanges): Promise<boolean> {
  const refused = findRefused(workspace, pole.id)
  if (refused) {
    await workspace.retry(refused.commandId, refused.correct(changes))

    return true
  }
  if (Object.keys(changes).length === 0) return true

  const edits = [{ changes, poleId: pole.id }]
  const wanted = changes.number && poleNumberKey(changes.number)
  const holder = polesOfLine(workspace.records, pole.lineId).find(
    other => other.id !== pole.id && poleNumberKey(other.number) === wanted
  )
  if (holder) {
    const isSwap = await askToConfirm({
      confirmLabel: 'Swap numbers',
      message: `This pole becomes ${changes.number}, and that one becomes ${pole.number}.`,
      title: `This line already has a pole numbered ${holder.number}`
    })
    if (!isSwap) return false
    edits.push({ changes: { number: pole.number }, poleId: holder.id })
  }
  await workspace.issue('editPoles', { edits })

  return true
}
