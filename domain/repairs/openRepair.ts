import { livePoles } from '../assets/poleRules'
import type { AssetRef } from '../assets/records'
import { repairIdOf } from '../ids'
import { distanceM, nearestOf, type Point } from '../location/geo'
import type { Context } from '../sync/rules'
import { DAY } from '../time'
import { withFlag } from './attention'
import type { Repair } from './records'

export const DEFAULT_DUE_DAYS = { criticalDays: 1, majorDays: 30 }

/** More than half of a long span. A form that was filled in at the depot is farther. */
const NEAR_LINE_M = 1000

type Source = Pick<Repair, 'bulkGroupId' | 'item' | 'note' | 'photoIds' | 'severity' | 'sourceId' | 'sourceType'>

function placeOnLine(context: Context, asset: AssetRef, position: Point | null): Point | null {
  if (!position || asset.assetType !== 'line') return null
  const pole = nearestOf(position, livePoles(context, asset.assetId))

  return pole && distanceM(position, pole) <= NEAR_LINE_M ? position : null
}

/** `position` is where the inspector stood. */
export function openRepair(context: Context, asset: AssetRef, source: Source, position: Point | null = null): void {
  const { actor, at } = context
  const days = (context.records.get('companies', context.companyId) ?? DEFAULT_DUE_DAYS)[`${source.severity}Days`]
  const dueAt = at + days * DAY
  const found = placeOnLine(context, asset, position)
  const assetDeletedAt = context.records.get(`${asset.assetType}s`, asset.assetId)?.deletedAt ?? null
  const repair: Repair = {
    // V8 is far slower at a literal that starts with a spread and then adds fields.
    assetDeletedAt,
    ...asset,
    ...source,
    assignedAt: null,
    assignedBy: null,
    assigneeId: null,
    createdAt: at,
    crew: null,
    doneAt: null,
    doneBy: null,
    doneCrew: null,
    doneNote: null,
    donePhotoIds: [],
    dueAt,
    duplicateOfId: null,
    firstDueAt: dueAt,
    firstSeverity: source.severity,
    flags: null,
    foundLat: found?.lat ?? null,
    foundLon: found?.lon ?? null,
    hasLateEvidence: false,
    heldMs: null,
    heldSince: null,
    holdReason: null,
    holds: null,
    id: repairIdOf(source.sourceId),
    instructions: null,
    isCrewJob: false,
    number: null,
    openedAt: at,
    receivedAt: null,
    reporterId: actor.id,
    seenAt: null,
    sentBackReason: null,
    status: 'open',
    turnAt: at,
    turnId: null,
    updatedAt: at,
    verifiedAt: null,
    verifiedBy: null,
    version: context.version,
    withdrawnAt: null,
    withdrawnBy: null,
    withdrawnNote: null,
    withdrawnReason: null
  }
  context.put('repairs', assetDeletedAt ? withFlag(context, repair, 'asset_deleted') : repair)
}
