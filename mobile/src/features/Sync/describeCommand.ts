import type { OutboxEntry } from '@database/outbox'
import { assetLabel } from '@pli/domain/assets/assetRef'
import { ITEM_LABELS } from '@pli/domain/inspections/checklists'
import type { CommandType, InputOf } from '@pli/domain/sync/commands'
import type { Records } from '@pli/domain/sync/records'
import { formatCount } from '@utils/formatCount'

type Wording = { [T in CommandType]: (input: InputOf<T>, records: Records) => string }

function repairName(records: Records, repairId: string): string {
  const repair = records.get('repairs', repairId)

  return repair ? `${assetLabel(repair)} · ${ITEM_LABELS[repair.item]}` : 'a repair'
}

function onRepair(verb: string) {
  return ({ repairId }: { repairId: string }, records: Records) => `${verb} ${repairName(records, repairId)}`
}

function onPole(verb: string) {
  return ({ poleId }: { poleId: string }, records: Records) =>
    `${verb} pole ${records.get('poles', poleId)?.number ?? ''}`
}

function onLine(verb: string) {
  return ({ lineId }: { lineId: string }, records: Records) =>
    `${verb} ${records.get('lines', lineId)?.name ?? 'a line'}`
}

function onSubstation(verb: string) {
  return ({ substationId }: { substationId: string }, records: Records) =>
    `${verb} ${records.get('substations', substationId)?.name ?? 'a substation'}`
}

function onRepairs(verb: string, repairIds: readonly string[], records: Records): string {
  return `${verb} ${repairIds.length === 1 ? repairName(records, repairIds[0]!) : formatCount(repairIds.length, 'repair')}`
}

const WORDING: Wording = {
  acceptLateWork: onRepair('Accept the work on'),
  addPoles: (input, records) =>
    onLine(
      `Add ${input.poles.length === 1 ? `pole ${input.poles[0]!.number}` : formatCount(input.poles.length, 'pole')} to`
    )(input, records),
  addRepairPhotos: onRepair('Add photos to'),
  assignRepairs: ({ assigneeId, moves }, records) =>
    `Assign ${moves.length === 1 ? repairName(records, moves[0]!.repairId) : formatCount(moves.length, 'repair')} to ${records.get('members', assigneeId)?.name ?? 'a member'}`,
  attachDocument: ({ title }) => `Attach ${title}`,
  bringBackRepair: onRepair('Bring back'),
  commentOnRepair: onRepair('Comment on'),
  completeRepair: onRepair('Finish'),
  createLine: ({ name }) => `Add line ${name}`,
  createSubstation: ({ name }) => `Add substation ${name}`,
  deleteDocument: () => 'Delete a document',
  deleteLine: onLine('Delete'),
  deletePole: onPole('Delete'),
  deleteSubstation: onSubstation('Delete'),
  dismissNotices: () => 'Mark a message as read',
  editLine: onLine('Edit'),
  editPoles: ({ edits }, records) =>
    edits.length === 1 ? onPole('Edit')(edits[0]!, records) : `Edit ${formatCount(edits.length, 'pole')}`,
  editSubstation: onSubstation('Edit'),
  holdRepair: (input, records) => onRepair(input.holdReason ? 'Hold' : 'Resume')(input, records),
  holdRepairs: ({ repairIds }, records) => onRepairs('Hold', repairIds, records),
  movePole: onPole('Reorder'),
  noteReceipts: () => 'Tell the office which jobs have arrived',
  regradeRepair: onRepair('Regrade'),
  releaseHolds: ({ releases }, records) =>
    onRepairs(
      'End the hold on',
      releases.map(each => each.repairId),
      records
    ),
  renameCompany: ({ name }) => `Rename the company to ${name}`,
  renameDocument: ({ title }) => `Rename a document to ${title}`,
  reportHazard: ({ assets }) =>
    `Hazard on ${assets.length === 1 ? assetLabel(assets[0]!) : formatCount(assets.length, 'line')}`,
  reportProblem: onRepair('Report a problem with'),
  resolveHazard: () => 'Resolve a hazard',
  reviewFlags: onRepair('Review'),
  reviewLateEvidence: onRepair('Review late evidence for'),
  revisePoles: onLine('Import poles to'),
  sendBackRepair: onRepair('Send back'),
  setAccessNote: () => 'Change an access note',
  setDueDate: onRepair('Change the due date of'),
  setDueDates: ({ repairIds }, records) => onRepairs('Change the due date of', repairIds, records),
  setDueDays: () => 'Change the days allowed for repairs',
  startRepair: onRepair('Start'),
  submitInspection: ({ asset }) => `Inspection of ${assetLabel(asset)}`,
  verifyRepair: onRepair('Verify'),
  withdrawRepairs: ({ repairIds }, records) => onRepairs('Withdraw', repairIds, records)
}

/** What the user did, in their words. */
export function describeCommand({ input, type }: OutboxEntry['command'], records: Records): string {
  try {
    return (WORDING[type] as (input: unknown, records: Records) => string)(input, records)
  } catch {
    return 'A change from another version of the app'
  }
}
