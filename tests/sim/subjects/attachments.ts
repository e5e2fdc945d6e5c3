import { clean, edit, findLive, put, remove } from '../model'

const roles = ['tlc']

/** Records the photos of a piece of evidence, and gives their ids. */
export function putPhotos(model, photos, act) {
  const { joinedAt } = model.records.members.get(act.userId)
  for (const { id, isDeviceTime, takenAt: given } of photos) {
    const takenAt = isDeviceTime ? Math.min(act.at, Math.max(joinedAt, given + act.clockOffset)) : given
    put(model, 'photos', { id, isUploaded: false, takenAt, uploadedBy: act.userId })
  }

  return photos.map(photo => photo.id)
}

export const attachments = {
  attachDocument: {
    apply(model, document, act) {
      findLive(model, 'lines', document.lineId)
      const state = { deletedAt: null, isUploaded: false, uploadedAt: act.at, uploadedBy: act.userId }
      put(model, 'documents', { ...document, ...state, id: act.id, title: clean(document.title) })
    },
    choose: user => ({ lineId: user.one('lines').id, title: user.text(), ...user.pdf() }),
    roles,
    weight: 3
  },

  deleteDocument: {
    apply: (model, { documentId }, act) => remove(model, 'documents', documentId, act),
    choose: user => ({ documentId: user.one('documents').id }),
    roles
  },

  renameDocument: {
    apply: (model, { documentId, title }, act) => edit(model, findLive(model, 'documents', documentId), { title }, act),
    choose: user => ({ documentId: user.one('documents').id, title: user.text() }),
    isContested: true,
    roles
  }
}
