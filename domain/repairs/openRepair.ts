import type { AssetRef } from '../assets/records'
import { repairIdOf } from '../ids'
import type { Context } from '../sync/rules'
import { DAY } from '../time'
import type { Repair } from './records'

export const DEFAULT_DUE_DAYS = { criticalDays: 1, majorDays: 30 }

type Source = Pick<Repair, 'bulkGroupId' | 'item' | 'note' | 'photoIds' | 'severity' | 'sourceId' | 'sourceType'>

export function openRepair(context: Context, asset: AssetRef, source: Source): void {
  const { actor, at } = context
  const days = (context.records.get('companies', context.companyId) ?? DEFAULT_DUE_DAYS)[`${source.severity}Days`]
  context.put('repairs', {
    // A plain field comes first: V8 takes 50 µs and not 1.4 to build a literal of this size that starts with a spread.
    assignedAt: null,
    ...asset,
    ...source,
    assignedBy: null,
    assigneeId: null,
    createdAt: at,
    doneAt: null,
    doneNote: null,
    donePhotoIds: [],
    dueAt: at + days * DAY,
    hasLateEvidence: false,
    holdReason: null,
    id: repairIdOf(source.sourceId),
    number: null,
    openedAt: at,
    reporterId: actor.id,
    sentBackReason: null,
    status: 'open',
    turnAt: at,
    turnId: null,
    updatedAt: at,
    verifiedAt: null,
    verifiedBy: null
  })
}
