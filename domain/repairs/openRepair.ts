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
    // V8 is far slower at a literal that starts with a spread and then adds fields.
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
