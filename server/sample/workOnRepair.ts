import type { Move } from '@pli/domain/repairs/moves'
import type { CommandType, InputOf } from '@pli/domain/sync/commands'
import { DAY } from '@pli/domain/time'

import { DEFECTS } from './defects'
import { FINDING_ROUND, type FoundRepair } from './inspect'
import type { Person, Script } from './script'

/** The ways in which a repair can have gone so far. */
const REPAIR_HISTORIES = {
  assigned: ['assign', 'open'],
  awaitingOutage: ['assign', 'holdForOutage'],
  awaitingParts: ['assign', 'start', 'holdForParts'],
  crewJob: ['assignToCrew', 'receive'],
  discussed: ['assign', 'ask', 'answer', 'start'],
  done: ['assign', 'start', 'finish'],
  doneLate: ['assign', 'takeAway', 'finish'],
  moreDamage: ['assign', 'start', 'report'],
  notDefect: ['withdraw'],
  open: [],
  postponed: ['assign', 'postpone'],
  redone: ['assign', 'start', 'finish', 'sendBack', 'start', 'finish'],
  regraded: ['regrade', 'assign', 'start'],
  sentBack: ['assign', 'start', 'finish', 'sendBack'],
  started: ['assign', 'start'],
  unseen: ['assign'],
  verified: ['assign', 'start', 'finish', 'verify']
} as const

export type RepairHistory = keyof typeof REPAIR_HISTORIES

/** Issues a history's commands, spread between the finding and now. A job that is taken away goes to `relief`. */
export function workOnRepair(
  script: Script,
  repair: FoundRepair,
  history: RepairHistory,
  coordinator: Person,
  worker: Person,
  relief: Person = worker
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

    function finish(): string {
      const photos = script.photograph(at, asset, item, true)

      return issue(worker, 'completeRepair', { ...move, note: DEFECTS[item].fixed, photos })
    }

    const actions: Record<typeof action, () => string> = {
      answer: () =>
        issue(coordinator, 'commentOnRepair', { note: 'Use the north gate. The owner expects you.', repairId }),
      ask: () =>
        issue(worker, 'commentOnRepair', { note: 'The farm track is flooded. Is there another way in?', repairId }),
      assign: () => issue(coordinator, 'assignRepairs', { assigneeId: worker.id, moves: [{ ...move }] }),
      assignToCrew: () =>
        issue(coordinator, 'assignRepairs', {
          assigneeId: worker.id,
          crew: worker.crew!,
          instructions: 'Take the tracked bucket: the ground is soft.',
          moves: [{ ...move }]
        }),
      finish,
      holdForOutage: () =>
        issue(coordinator, 'holdRepair', {
          ...move,
          holdReason: 'outage',
          note: 'Outage requested from the control room'
        }),
      holdForParts: () =>
        issue(worker, 'holdRepair', { ...move, holdReason: 'parts', note: 'None in stores; on order' }),
      open: () => issue(worker, 'noteReceipts', { receipts: [{ ...move, openedAt: Math.round(at) }] }),
      postpone: () =>
        issue(coordinator, 'setDueDate', {
          dueAt: script.now + 45 * DAY,
          reason: 'No access until the crop is in',
          repairId
        }),
      receive: () => issue(worker, 'noteReceipts', { receipts: [{ ...move, openedAt: null }] }),
      regrade: () =>
        issue(coordinator, 'regradeRepair', {
          dueAt: Math.round(at + DAY),
          reason: 'The span crosses the school road',
          repairId,
          severity: 'critical'
        }),
      report: () =>
        issue(worker, 'reportProblem', {
          ...move,
          cause: 'more_damage',
          note: 'The damage goes much further than can be seen from the ground.',
          photos: script.photograph(at, asset, item, false)
        }),
      sendBack: () => issue(coordinator, 'sendBackRepair', { ...move, reason: DEFECTS[item].redo }),
      start: () => issue(worker, 'startRepair', { ...move }),
      takeAway: () => issue(coordinator, 'assignRepairs', { assigneeId: relief.id, moves: [{ ...move }] }),
      verify: () => issue(coordinator, 'verifyRepair', { ...move }),
      withdraw: () =>
        issue(coordinator, 'withdrawRepairs', {
          duplicateOfId: null,
          note: 'A shadow in the photo. Checked from the road.',
          reason: 'no_defect',
          repairIds: [repairId]
        })
    }
    const commandId = actions[action]()
    if (['assign', 'assignToCrew', 'sendBack'].includes(action)) move.turnId = commandId
  })
}
