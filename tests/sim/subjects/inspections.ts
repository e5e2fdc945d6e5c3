import { CHECKLISTS, HAZARD_TYPES } from '@pli/domain/inspections/checklists'

import { clean, find, put, refuseUnless } from '../model'
import { putPhotos } from './attachments'
import { openRepair } from './repairMoves'

const RATINGS = ['ok', 'minor', 'major', 'critical']

/** The asset under its name of today, or as the phone described it if the server does not have it. */
function nameAsset(model, { assetId, assetName, assetType, lineId, lineName }) {
  const asset = model.records[`${assetType}s`].get(assetId)
  if (!asset) return { assetId, assetName, lineId, lineName }
  const place = assetType === 'line' ? {} : { assetLat: asset.lat, assetLon: asset.lon }

  return {
    ...place,
    assetId,
    assetName: asset.number ?? asset.name,
    lineId,
    lineName: model.records.lines.get(lineId)?.name ?? null
  }
}

function putHazard(model, id, asset, { description, photos, severity, type }, act) {
  const [note, photoIds] = [clean(description), putPhotos(model, photos, act)]
  const origin = { createdAt: act.at, createdBy: act.userId }
  put(model, 'hazards', { ...asset, ...origin, description: note, id, photoIds, severity, status: 'open', type })
  openRepair(model, { ...asset, item: type, note, photoIds, severity, sourceId: id }, act)
}

const chooseHazard = user => ({
  description: user.text(),
  photos: user.photos(),
  severity: user.pick(RATINGS.slice(1)),
  type: user.pick(HAZARD_TYPES)
})

export const inspections = {
  reportHazard: {
    apply(model, { assets, ...hazard }, act) {
      assets.forEach((asset, index) => putHazard(model, `${act.id}-h${index}`, nameAsset(model, asset), hazard, act))
    },
    choose: user => ({ assets: user.few('lines').map(line => user.describe('line', line)), ...chooseHazard(user) }),
    isEvidence: true,
    roles: ['inspector']
  },

  resolveHazard: {
    apply(model, { hazardId }, act) {
      const hazard = find(model, 'hazards', hazardId)
      refuseUnless(hazard.severity === 'minor', 'illegal_move')
      if (hazard.status === 'resolved') return
      Object.assign(hazard, { resolvedAt: act.at, resolvedBy: act.userId, status: 'resolved' })
    },
    choose: user => ({ hazardId: user.one('hazards', each => each.severity === 'minor').id }),
    roles: ['inspector', 'tlc']
  },

  submitInspection: {
    apply(model, { asset: described, findings, hazards }, act) {
      const asset = nameAsset(model, described)
      const seen = [...findings.map(finding => finding.rating), ...hazards.map(hazard => hazard.severity)]
      const worst = RATINGS.findLast(rating => seen.includes(rating))
      put(model, 'inspections', { ...asset, completedAt: act.at, id: act.id, inspectorId: act.userId, worst })
      findings.forEach(({ item, note, photos, rating }, index) => {
        const [id, found] = [`${act.id}-${index}`, { item, note: clean(note), photoIds: putPhotos(model, photos, act) }]
        put(model, 'findings', { ...found, id, inspectionId: act.id, rating })
        openRepair(model, { ...asset, ...found, severity: rating, sourceId: id }, act)
      })
      hazards.forEach((hazard, index) => putHazard(model, `${act.id}-h${index}`, asset, hazard, act))
    },
    choose(user) {
      const type = user.pick(['pole', 'pole', 'line', 'substation'])
      const asset = user.describe(type, user.one(`${type}s`))
      const findings = CHECKLISTS[type].map(item => {
        const rating = user.pick(['ok', 'ok', 'ok', 'ok', ...RATINGS])

        return { item, note: user.text(), photos: rating === 'ok' ? [] : user.photos(), rating }
      })
      const hazards = user.times(0, 1, () => chooseHazard(user))

      return { asset, findings, hazards, position: null, startedAt: user.now() }
    },
    isEvidence: true,
    roles: ['inspector'],
    weight: 2
  }
}
