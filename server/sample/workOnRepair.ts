import type { Move } from '@pli/domain/repairs/moves'
import type { CommandType, InputOf } from '@pli/domain/sync/commands'
import { DAY } from '@pli/domain/time'

import { DEFECTS } from './defects'
import { FINDING_ROUND, type FoundRepair } from './inspect'
import type { Person, Script } from './script'

/** The ways in which a repair can have gone so far. */
const REPAIR_HISTORIES = {
  assigned: ['assign'],
  awaitingOutage: ['assign', 'holdForOutage'],
  awaitingParts: ['assign', 'start', 'holdForParts'],
  discussed: ['assign', 'ask', 'answer', 'start'],
  done: ['assign', 'start', 'finish'],
  open: [],
  postponed: ['assign', 'postpone'],
  redone: ['assign', 'start', 'finish', 'sendBack', 'start', 'finish'],
  sentBack: ['assign', 'start', 'finish', 'sendBack'],
  started: ['assign', 'start'],
  verified: ['assign', 'start', 'finish', 'verify']
} as const

export type RepairHistory = keyof typeof REPAIR_HISTORIES

/** Issues a history's commands, spread between the finding and now. */
export function workOnRepair(
  script: Script,
  repair: FoundRepair,
  history: RepairHistory,
  coordinator: Person,
  worker: Person
): void {
  const { asset, id: repairId, item } = repair
  const gap = Math.min(
    script.random.between(0.8, 3) * DAY,
    (script.now - repair.at) / (REPAIR_HISTORIES[history].length + 1)
  )
  const move: Move = { repairId, turnId: null }

  REPAIR_HISTORIES[history].forEach((action, index) => {
    const at = repair.at + gap * (index + 1)
    const issue = <T extends CommandType>(actor: Person, type: T, input: InputOf<T>) =>
      script.issue(FINDING_ROUND + 1 + index, actor, at, type, input)

    const actions: Record<typeof action, () => string> = {
      answer: () =>
        issue(coordinator, 'commentOnRepair', { note: 'Use the north gate. The owner expects you.', repairId }),
      ask: () =>
        issue(worker, 'commentOnRepair', { note: 'The farm track is flooded. Is there another way in?', repairId }),
      assign: () => issue(coordinator, 'assignRepairs', { assigneeId: worker.id, moves: [{ ...move }] }),
      finish: () => {
        const photos = script.photograph(at, asset, item, true)

        return issue(worker, 'completeRepair', { ...move, note: DEFECTS[item].fixed, photos })
      },
      holdForOutage: () =>
        issue(coordinator, 'holdRepair', {
          ...move,
          holdReason: 'outage',
          note: 'Outage requested from the control room'
        }),
      holdForParts: () =>
        issue(worker, 'holdRepair', { ...move, holdReason: 'parts', note: 'None in stores; on order' }),
      postpone: () =>
        issue(coordinator, 'setDueDate', {
          dueAt: script.now + 45 * DAY,
          reason: 'No access until the crop is in',
          repairId
        }),
      sendBack: () => issue(coordinator, 'sendBackRepair', { ...move, reason: DEFECTS[item].redo }),
      start: () => issue(worker, 'startRepair', { ...move }),
      verify: () => issue(coordinator, 'verifyRepair', { ...move })
    }
    const commandId = actions[action]()
    if (action === 'assign' || action === 'sendBack') move.turnId = commandId
  })
}
