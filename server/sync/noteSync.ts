import type { Member } from '@pli/domain/members/records'
import type { SyncRequest } from '@pli/domain/sync/protocol'
import { SHAPE } from '@pli/domain/sync/shape'
import { DAY, MINUTE, SECOND } from '@pli/domain/time'

import { isDiskFull } from '../database/isDiskFull'
import type { Database } from '../database/schema'
import { countQuietWrite } from '../live/liveState'
import type { Store } from '../services'
import type { SyncState } from './readSyncState'
import { runServerRule } from './runServerRule'
import { withCompanyLock } from './withCompanyLock'

/** Each note is a write that every device then pulls. */
const NOTE_EVERY = 5 * MINUTE
/** An outdated device that has been silent this long is taken to be out of use. */
const FORGET_AFTER = 30 * DAY
const MOST_OUTDATED = 5
/** One change makes every open app sync at once. Past this many notes, a member seen within a day waits for the next. */
const BURST = { ms: 10 * SECOND, notes: 20 }

const bursts = new Map<string, { at: number; notes: number }>()

function takeTurnToNote(companyId: string, now: number): boolean {
  const last = bursts.get(companyId)
  const burst = last && Math.abs(now - last.at) < BURST.ms ? last : { at: now, notes: 0 }
  bursts.set(companyId, burst)

  return ++burst.notes <= BURST.notes
}

function isOutdated({ shape = 0 }: SyncRequest): boolean {
  return shape < SHAPE
}

export function isNoteDue({ lastSyncAt, outdatedDevices }: SyncState, request: SyncRequest, now: number): boolean {
  const age = lastSyncAt === null ? Infinity : Math.abs(now - lastSyncAt)
  if (age >= DAY || (age >= NOTE_EVERY && takeTurnToNote(request.companyId, now))) return true
  const listed: NonNullable<Member['outdatedDevices']> = JSON.parse(outdatedDevices ?? 'null') ?? []
  const isListed = listed.some(device => device.id === request.deviceId)

  return isOutdated(request) ? !isListed && listed.length < MOST_OUTDATED : isListed
}

/** Gives whether the list of outdated devices has changed. */
function writeNote(database: Database, request: SyncRequest, now: number): Promise<boolean> {
  const { companyId, deviceId, userId } = request

  return runServerRule(database, { actor: userId, companyId, now }, context => {
    const { actor, at } = context
    const listed = actor.outdatedDevices ?? []
    const others = listed.filter(each => each.id !== deviceId && at - each.at < FORGET_AFTER)
    const outdated = isOutdated(request) ? [...others, { at, id: deviceId }] : others
    context.put('members', { ...actor, lastSyncAt: at, outdatedDevices: outdated.slice(-MOST_OUTDATED) })

    return outdated.length !== listed.length
  })
}

/** Writes on the member's record when they last synced, and whether this device's app needs updating. */
export async function noteSync({ database, now }: Store, request: SyncRequest): Promise<void> {
  try {
    await withCompanyLock(database, request.companyId, async transaction => {
      const isNews = await writeNote(transaction, request, now())
      // Else each sync would wake every open app, whose syncs would be noted in their turn.
      if (!isNews) await countQuietWrite(transaction, request.companyId)
    })
  } catch (error) {
    // Devices can still read from a server that cannot write.
    if (!isDiskFull(error)) throw error
  }
}
