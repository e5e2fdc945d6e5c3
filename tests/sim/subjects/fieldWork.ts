import { clean, find, refuseUnless } from '../model'
import { putPhotos } from './attachments'
import { CREW, findMove, isClosed, isInField, isJobOf, move, moveOn, noteStep, raiseFlag } from './repairMoves'

const byCrew = { isEvidence: true, roles: CREW }

export const myMove = (user, ...statuses) =>
  moveOn(user.one('repairs', each => isJobOf(each, user) && statuses.includes(each.status) && !isClosed(each)))

/** Notes and photos from the field are kept whatever became of the repair, and flag it when they come late. */
function addWork(model, repair, act, { changes = {}, counts, late, photos, ...entry }) {
  refuseUnless(!counts || repair.status !== 'assigned', 'illegal_move')
  const photoIds = putPhotos(model, photos, act)
  const donePhotoIds = [...repair.donePhotoIds, ...photoIds]
  move(model, repair, act, { ...entry, changes: { ...changes, donePhotoIds }, counts, photoIds })
  if (counts) noteStep(model, repair, 'progress', act)
  else raiseFlag(repair, repair.withdrawnAt ? 'work_on_withdrawn' : late, act)
}

export const fieldWork = {
  addRepairPhotos: {
    ...byCrew,
    apply(model, input, act) {
      const [repair, isCurrent] = findMove(model, input, act)
      const counts = isCurrent && !isClosed(repair)
      addWork(model, repair, act, { counts, late: 'late_photos', photos: input.photos, type: 'photos_added' })
    },
    choose: user => ({ ...myMove(user, 'in_progress', 'done'), photos: [user.photo()] }),
    weight: 2
  },

  completeRepair: {
    ...byCrew,
    apply(model, input, act) {
      const [repair, isCurrent] = findMove(model, input, act)
      const [counts, note] = [isCurrent && isInField(repair), clean(input.note)]
      const { crew } = find(model, 'members', act.userId)
      const changes = { doneAt: act.at, doneBy: act.userId, doneCrew: crew, doneNote: note, status: 'done' }
      addWork(model, repair, act, {
        changes,
        counts,
        crew,
        late: 'late_work',
        note,
        photos: input.photos,
        type: 'done'
      })
      if (counts && repair.holds) raiseFlag(repair, 'work_under_hold', act)
    },
    choose: user => ({ ...myMove(user, 'in_progress'), note: user.text(), photos: user.photos() }),
    weight: 8
  },

  noteReceipts: {
    ...byCrew,
    apply(model, { receipts: [{ openedAt, ...input }] }, act) {
      const [repair, isCurrent] = findMove(model, input)
      if (!isCurrent || repair.assigneeId !== act.userId) return
      const opened = openedAt && Math.min(act.at, openedAt + act.clockOffset)
      repair.receivedAt ??= opened ?? act.at
      repair.seenAt ??= opened
    },
    choose: user => ({ receipts: [{ ...myMove(user, 'assigned'), openedAt: user.pick([null, user.now()]) }] }),
    isQuiet: true
  },

  reportProblem: {
    ...byCrew,
    apply(model, { cause, note, photos, ...input }, act) {
      const [repair] = findMove(model, input, act)
      move(model, repair, act, { cause, note: clean(note), photoIds: putPhotos(model, photos, act), type: 'reported' })
      raiseFlag(repair, cause, act)
    },
    choose: user => ({
      ...myMove(user, 'assigned', 'in_progress'),
      cause: user.pick(['cannot_do', 'more_damage']),
      note: user.text(),
      photos: user.photos()
    })
  },

  startRepair: {
    ...byCrew,
    apply(model, input, act) {
      const [repair, isCurrent] = findMove(model, input, act)
      const counts = isCurrent && repair.status === 'assigned' && !repair.withdrawnAt
      move(model, repair, act, { changes: { assigneeId: act.userId, status: 'in_progress' }, counts, type: 'started' })
      if (counts) noteStep(model, repair, 'progress', act)
      if (counts && repair.holds) raiseFlag(repair, 'work_under_hold', act)
      if (repair.withdrawnAt) raiseFlag(repair, 'work_on_withdrawn', act)
    },
    choose: user => myMove(user, 'assigned'),
    weight: 8
  }
}
