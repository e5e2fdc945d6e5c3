import assert from 'node:assert/strict'

// Two promises that hold for every command, whatever its rule. They are checked on what the server really sends.

const JUDGING = ['acceptLateWork', 'assignRepairs', 'sendBackRepair', 'verifyRepair', 'withdrawRepairs']

/** What a repair holds that someone could undo. Each comes with the commands that are made to undo it. */
function undoablesOf(repair) {
  const { donePhotoIds, flags, holds, status, turnId, withdrawnAt, withdrawnReason } = repair
  const isLive = !withdrawnAt && status !== 'verified'

  return new Map([
    ...(holds ?? []).map(hold => [`hold ${hold.id}`, ['holdRepair', 'releaseHolds']]),
    ...(flags ?? [])
      .filter(flag => flag.cause !== 'asset_deleted')
      .map(flag => [`flag ${flag.id}`, ['acceptLateWork', 'reviewFlags', 'reviewLateEvidence']]),
    ...(withdrawnAt ? [[`withdrawal as ${withdrawnReason}`, ['bringBackRepair']]] : []),
    ...(isLive && ['done', 'in_progress'].includes(status) ? [[`work in turn ${turnId}`, JUDGING]] : []),
    ...(isLive ? donePhotoIds.map(id => [`photo ${id}`, JUDGING]) : [])
  ])
}

/** For each repair that an input names, what the phone shows of it as its user acts. */
export function shownBy({ confirmed, records }, input) {
  const ids = JSON.stringify(input).match(/[0-9a-z]{16}-h?\d+r/g) ?? []
  const formsOf = id => [confirmed.get('repairs', id), records.get('repairs', id)].filter(Boolean)

  return new Map(ids.map(id => [id, new Set(formsOf(id).flatMap(repair => [...undoablesOf(repair).keys()]))]))
}

/**
 * Whatever a repair has lost since the server last sent it was undone by a command that is made for that, from someone
 * whose phone showed it. Taking a member off the crews also takes their jobs.
 */
export function checkNothingUnseenIsUndone({ actions, model }, repair) {
  const before = model.lastSent.get(repair.id)
  if (before && before.version >= repair.version) return
  model.lastSent.set(repair.id, repair)
  if (!before) return
  const isBetween = counter => counter > before.version && counter <= repair.version
  const between = [...model.applied].flatMap(([id, counter]) => (isBetween(counter) ? actions.get(id) : []))
  const wasReopened = [...model.records.events.values()].some(
    event => event.repairId === repair.id && event.type === 'reopened' && !event.isStale && isBetween(event.version)
  )
  const standing = undoablesOf(repair)
  for (const [thing, types] of undoablesOf(before)) {
    if (standing.has(thing) || (wasReopened && types === JUDGING)) continue
    // What a phone showed before a restore is not known to the server, which then goes by the times.
    const knew = ({ isBlind, shown }) =>
      shown.get(repair.id)?.has(thing) || (isBlind && !/^(hold|flag)/.test(String(thing)) && shown.has(repair.id))
    // A restore can bring back a hold that had ended. Whoever placed it has seen it all the same.
    const placed = ({ deviceId }) => actions.get(thing.replace(/^hold /, ''))?.deviceId === deviceId
    const isWitting = between.some(action => types.includes(action.type) && (knew(action) || placed(action)))
    assert.ok(isWitting, `${repair.id} lost its ${String(thing)} to ${between.map(each => each.type).join()}, unseen`)
  }
}

/** Each action that changed nothing, or lost a part, is on its author's phone until they dismiss it. No other is. */
export function checkAuthorsAreTold(device, { actions, model }) {
  const notices = device.workspace.records.where('notices', 'userId', device.user.id)
  for (const { id, type, userId } of [...model.applied.keys()].map(each => actions.get(each))) {
    if (userId !== device.user.id) continue
    const notice = notices.find(each => each.id.startsWith(id) && each.cause === 'overtaken')
    if (!model.overtaken.has(id)) assert.ok(!notice, `${device.name} says that ${type} ${id} came too late`)
    else
      assert.ok(
        notice && (!notice.seenAt || model.dismissed.has(notice.id)),
        `${device.name} hides that ${type} ${id} came too late`
      )
  }
}
