import type { Context } from '../sync/rules'
import type { Hold, Repair } from './records'

/** The id of a hold from the first release, which kept only its reason. */
const UNRECORDED = '0000000000000000'

/** The holds that stand, an outage first. A closed repair keeps them, for the day that it is brought back. */
export function holdsOf(repair: Repair): Hold[] {
  if (repair.holds?.length) return repair.holds
  const reason = repair.holdReason

  return reason ? [{ at: null, by: null, id: UNRECORDED, note: '', reason, version: 0 }] : []
}

/** In milliseconds, while work remained. */
export function timeOnHold(repair: Repair, now: number): number {
  const until = repair.doneAt ?? repair.withdrawnAt ?? now

  return (repair.heldMs ?? 0) + (repair.heldSince ? Math.max(0, until - repair.heldSince) : 0)
}

/** The only way in which holds change. */
export function withHolds(context: Context, repair: Repair, holds: readonly Hold[]): Repair {
  const ordered = [...holds.filter(hold => hold.reason === 'outage'), ...holds.filter(hold => hold.reason !== 'outage')]
  const [first] = ordered
  if (first) return { ...repair, heldSince: repair.heldSince ?? context.at, holdReason: first.reason, holds: ordered }

  return { ...repair, heldMs: timeOnHold(repair, context.at), heldSince: null, holdReason: null, holds: null }
}
