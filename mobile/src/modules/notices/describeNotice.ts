import type { NameOf } from '@modules/members/useNameOf'
import { assetLabel } from '@pli/domain/assets/assetRef'
import { ITEM_LABELS } from '@pli/domain/inspections/checklists'
import { RATING_LABELS } from '@pli/domain/inspections/ratings'
import { defineLabels } from '@pli/domain/labels'
import type { Notice, NoticeSubject } from '@pli/domain/notices/records'
import { holdsOf } from '@pli/domain/repairs/holds'
import { HOLD_LABELS, STATUS_LABELS, WITHDRAWAL_LABELS, type Repair } from '@pli/domain/repairs/records'
import { isClosed } from '@pli/domain/repairs/status'
import type { CommandType } from '@pli/domain/sync/commands'
import type { Records } from '@pli/domain/sync/records'
import { formatCount } from '@utils/formatCount'
import { formatDay } from '@utils/formatTime'

/** Any other command reads as a change. */
const DEEDS: Partial<Record<CommandType, string>> = {
  acceptLateWork: 'acceptance',
  addRepairPhotos: 'photos',
  assignRepairs: 'assignment',
  completeRepair: 'finished work',
  holdRepairs: 'hold',
  regradeRepair: 'regrading',
  releaseHolds: 'release',
  sendBackRepair: 'send-back',
  setDueDate: 'due date',
  setDueDates: 'due date',
  startRepair: 'start',
  verifyRepair: 'verification',
  withdrawRepairs: 'withdrawal'
}

const FIELD_LABELS = defineLabels<string>({
  accessNote: 'Access note',
  criticalDays: 'Days for a critical repair',
  endSubstationId: 'End substation',
  inspectorIds: 'Inspectors',
  lat: 'Latitude',
  lon: 'Longitude',
  majorDays: 'Days for a major repair',
  startSubstationId: 'Start substation',
  voltageKv: 'Voltage in kV'
})

type Reader = { nameOf: NameOf; now: number; records: Records }

export function headlineOf({ actorId, cause, commandType, subjects }: Notice, nameOf: NameOf): string {
  const jobs = subjects.length === 1 ? 'a job' : formatCount(subjects.length, 'job')
  const isWork = ['addRepairPhotos', 'completeRepair', 'startRepair'].includes(commandType)
  if (cause === 'held') return `${nameOf(actorId)} put ${jobs} of yours on hold.`
  if (cause === 'taken') return `${nameOf(actorId)} took ${jobs} off your list.`
  if (cause === 'withdrawn') return `${nameOf(actorId)} withdrew ${jobs} of yours.`
  if (cause === 'under_hold') {
    return isWork ? 'You worked on a job that was on hold. The coordinator is told.' : 'Another hold was not ended.'
  }
  const kept = isWork && commandType !== 'startRepair' ? ' What you sent is kept for the coordinator.' : ''

  return `Your ${DEEDS[commandType as CommandType] ?? 'change'} came too late.${kept}`
}

function stateOf(repair: Repair, nameOf: NameOf): string {
  const { assigneeId, status, withdrawnReason } = repair
  if (withdrawnReason) {
    return `withdrawn by ${nameOf(repair.withdrawnBy)} (${WITHDRAWAL_LABELS[withdrawnReason].toLowerCase()})`
  }
  if (status === 'verified') return `verified by ${nameOf(repair.verifiedBy)}`
  if (status === 'done') return `done by ${nameOf(assigneeId)}, and not verified`
  if (status === 'in_progress') return `started by ${nameOf(assigneeId)}`
  if (status === 'assigned') return `${repair.sentBackReason ? 'sent back' : 'assigned'} to ${nameOf(assigneeId)}`

  return STATUS_LABELS[status].toLowerCase()
}

function describeRepair(repair: Repair, { cause, commandType }: Notice, { nameOf, now }: Reader): string {
  const holds = (isClosed(repair) ? [] : holdsOf(repair)).map(
    ({ note, reason }) => `${HOLD_LABELS[reason].toLowerCase()}${note && ` (${note})`}`
  )
  const title = `${assetLabel(repair)} · ${ITEM_LABELS[repair.item]}`
  const held = holds.length > 0 ? ` is on hold for ${holds.join(' and ')}.` : ''
  if (held && (cause === 'held' || cause === 'under_hold')) return title + held
  const grade = ['regradeRepair', 'setDueDate', 'setDueDates'].includes(commandType)
    ? ` ${RATING_LABELS[repair.severity]}, due ${formatDay(repair.dueAt, now)}.`
    : ''

  return `${title} is ${stateOf(repair, nameOf)}.${grade}${held && ` It${held}`}`
}

function describeValue(field: string, value: unknown, { nameOf, records }: Reader): string {
  if (Array.isArray(value)) return value.map(nameOf).join(', ') || 'none'
  if (typeof value !== 'string' && typeof value !== 'number') return 'blank'

  return `“${(field.endsWith('SubstationId') && records.get('substations', String(value))?.name) || value}”`
}

/** What stands now, read from today's records. */
export function describeSubject({ field, id, value }: NoticeSubject, notice: Notice, reader: Reader): string {
  const { records } = reader
  const repair = records.get('repairs', id)
  if (repair) return describeRepair(repair, notice, reader)
  const hazard = records.get('hazards', id)
  if (hazard) {
    const by = hazard.resolvedBy ? ` by ${reader.nameOf(hazard.resolvedBy)}` : ''

    return `${assetLabel(hazard)} · ${ITEM_LABELS[hazard.type]} is ${hazard.status}${by}.`
  }
  const [pole, document] = [records.get('poles', id), records.get('documents', id)]
  const named = records.get('lines', id) ?? records.get('substations', id) ?? records.get('companies', id)
  const record = pole ?? document ?? named
  const name = pole ? `Pole ${pole.number}` : (document?.title ?? named?.name)
  if (!record) return 'It is no longer there.'
  if ('deletedAt' in record && record.deletedAt) return `${name} is deleted.`
  if (!field) return `${name} is as someone else left it.`
  if (field === 'position') return `${name} stays where someone else moved it in the order.`
  const [standing, entered] = [Reflect.get(record, field), value].map(each => describeValue(field, each, reader))

  return `${name}: ${FIELD_LABELS[field]} is ${standing}, from a later edit. You had entered ${entered}.`
}
