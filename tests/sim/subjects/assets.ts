import { claim, clean, edit, find, findLive, list, put, refuseUnless, remove } from '../model'
import { flagDeletedAsset } from './repairMoves'

const roles = ['tlc']

const livePolesOf = (model, lineId) => list(model, 'poles', pole => pole.lineId === lineId && !pole.deletedAt)

/** Crews navigate by the repair, so it follows its asset. */
function updateRepairs(model, assetId, changes) {
  for (const repair of list(model, 'repairs', each => each.assetId === assetId)) Object.assign(repair, changes)
}

function requireUniqueNumbers(model, lineId) {
  const numbers = livePolesOf(model, lineId).map(pole => pole.number.toLowerCase())
  refuseUnless(new Set(numbers).size === numbers.length, 'duplicate_pole_number')
}

/** After the pole named, first for null, last for undefined. The rules do not say where "after a deleted pole" is. */
function placePoles(model, lineId, ids, afterId) {
  const others = model.orders.get(lineId)?.filter(id => !ids.includes(id))
  if (!others || (afterId && find(model, 'poles', afterId).deletedAt)) return model.orders.set(lineId, null)
  const index = afterId === undefined ? others.length : others.indexOf(afterId) + 1

  return model.orders.set(lineId, others.toSpliced(index, 0, ...ids))
}

/** The first of two reorders that did not see each other stands. */
function requireOrderSeen(model, lineId, act) {
  const moves = list(model, 'poles', pole => pole.lineId === lineId).flatMap(
    pole => model.lastEdits.get(`${pole.id}.position`) ?? []
  )
  refuseUnless(
    act.seen === 0 || moves.every(move => move.counter <= act.seen || move.deviceId === act.deviceId),
    'conflict'
  )
}

function requireFreeName(model, kind, name) {
  refuseUnless(list(model, kind, each => each.name === clean(name) && !each.deletedAt).length === 0, 'conflict')
}

function editPole(model, { changes: { place, ...changes }, poleId }, act) {
  const pole = findLive(model, 'poles', poleId)
  edit(model, pole, { ...changes, ...place }, act)
  updateRepairs(model, poleId, { assetLat: pole.lat, assetLon: pole.lon, assetName: pole.number })

  return pole
}

/** Typed by hand, or from an import, of which two coordinators may confirm the same. */
const naming = user =>
  user.either(
    () => ({ name: user.text() }),
    () => ({ ifNameIsFree: true, name: `Imported ${user.integer(1, 2)}` })
  )

export const assets = {
  addPoles: {
    apply(model, { afterPoleId, lineId, poles }, act) {
      findLive(model, 'lines', lineId)
      if (afterPoleId) find(model, 'poles', afterPoleId)
      const added = poles.map(({ place, ...pole }, index) => ({ id: `${act.id}-${index}`, ...pole, ...place }))
      for (const pole of added) put(model, 'poles', { ...pole, deletedAt: null, lineId })
      requireUniqueNumbers(model, lineId)
      const ids = added.map(pole => pole.id)
      placePoles(model, lineId, ids, afterPoleId)
    },
    choose: user => ({
      ...user.either(
        () => ({ lineId: user.one('lines').id }),
        () => ({ afterPoleId: null, lineId: user.one('lines').id }),
        (pole = user.one('poles')) => ({ afterPoleId: pole.id, lineId: pole.lineId })
      ),
      poles: user.times(1, 2, () => ({ number: user.poleNumber(), place: user.place() }))
    }),
    roles,
    weight: 3
  },

  createLine: {
    apply(model, { ifNameIsFree, ...line }, act) {
      if (ifNameIsFree) requireFreeName(model, 'lines', line.name)
      if (line.startSubstationId) find(model, 'substations', line.startSubstationId)
      put(model, 'lines', { ...line, createdBy: act.userId, deletedAt: null, id: act.id, name: clean(line.name) })
      model.orders.set(act.id, [])
    },
    choose: user => ({
      endSubstationId: null,
      inspectorIds: [],
      ...naming(user),
      startSubstationId: user.one('substations').id,
      voltageKv: 138
    }),
    roles
  },

  createSubstation: {
    apply(model, { ifNameIsFree, name, place, utilityId }, act) {
      if (ifNameIsFree) requireFreeName(model, 'substations', name)
      put(model, 'substations', {
        ...place,
        deletedAt: null,
        id: act.id,
        name: clean(name),
        ...(utilityId && { utilityId: clean(utilityId) })
      })
    },
    choose: user => ({ ...naming(user), place: user.place(), utilityId: user.text() }),
    roles
  },

  deleteLine: {
    apply(model, { lineId }, act) {
      remove(model, 'lines', lineId, act)
      flagDeletedAsset(model, 'lineId', lineId, act)
      for (const kind of ['poles', 'documents']) {
        for (const { id } of list(model, kind, each => each.lineId === lineId)) remove(model, kind, id, act)
      }
    },
    choose: user => ({ lineId: user.one('lines').id }),
    roles
  },

  deletePole: {
    apply(model, { poleId }, act) {
      remove(model, 'poles', poleId, act)
      flagDeletedAsset(model, 'assetId', poleId, act)
    },
    choose: user => ({ poleId: user.one('poles').id }),
    roles
  },

  deleteSubstation: {
    apply(model, { substationId }, act) {
      remove(model, 'substations', substationId, act)
      flagDeletedAsset(model, 'assetId', substationId, act)
    },
    choose: user => ({ substationId: user.one('substations').id }),
    roles
  },

  editLine: {
    apply(model, { changes, lineId }, act) {
      const line = findLive(model, 'lines', lineId)
      const nameBefore = line.name
      edit(model, line, changes, act)
      if (line.name === nameBefore) return
      updateRepairs(model, lineId, { assetName: line.name })
      for (const repair of list(model, 'repairs', each => each.lineId === lineId)) repair.lineName = line.name
    },
    choose: user => ({
      changes: user.someOf({ name: user.text(), voltageKv: user.integer(1, 500) }),
      lineId: user.one('lines').id
    }),
    isContested: true,
    roles
  },

  editPoles: {
    apply(model, { edits }, act) {
      const poles = edits.map(each => editPole(model, each, act))
      for (const { lineId } of poles) requireUniqueNumbers(model, lineId)
    },
    choose(user) {
      const pole = user.one('poles')
      const change = () => [
        { changes: user.someOf({ number: user.poleNumber(), place: user.place() }), poleId: pole.id }
      ]
      const swap = (other = user.one('poles', each => each.lineId === pole.lineId && each.id !== pole.id)) => [
        { changes: { number: other.number }, poleId: pole.id },
        { changes: { number: pole.number }, poleId: other.id }
      ]

      return { edits: user.either(change, change, swap) }
    },
    isContested: true,
    roles,
    weight: 2
  },

  editSubstation: {
    apply(model, { changes: { place, ...changes }, substationId }, act) {
      const site = findLive(model, 'substations', substationId)
      edit(model, site, { ...changes, ...place }, act)
      updateRepairs(model, site.id, { assetLat: site.lat, assetLon: site.lon, assetName: site.name })
    },
    choose: user => ({
      changes: user.someOf({ name: user.text(), place: user.place() }),
      substationId: user.one('substations').id
    }),
    isContested: true,
    roles
  },

  movePole: {
    apply(model, { afterPoleId, poleId }, act) {
      const pole = findLive(model, 'poles', poleId)
      requireOrderSeen(model, pole.lineId, act)
      find(model, 'poles', afterPoleId)
      if (claim(model, pole, 'position', act)) placePoles(model, pole.lineId, [poleId], afterPoleId)
    },
    choose(user) {
      const { id, lineId } = user.one('poles')

      return { afterPoleId: user.any('poles', each => each.lineId === lineId && each.id !== id).id, poleId: id }
    },
    isContested: true,
    roles
  },

  revisePoles: {
    apply(model, { deletedIds, edits, lineId, runs }, act) {
      findLive(model, 'lines', lineId)
      const placed = runs.flatMap(run => run.poles)
      if (placed.some(pole => pole.id)) requireOrderSeen(model, lineId, act)
      for (const each of edits) editPole(model, each, act)
      for (const poleId of deletedIds) assets.deletePole.apply(model, { poleId }, act)
      for (const { afterPoleId, poles } of runs) {
        if (afterPoleId) find(model, 'poles', afterPoleId)
        const ids = poles.flatMap(pole => {
          if (pole.id) return claim(model, findLive(model, 'poles', pole.id), 'position', act) ? pole.id : []
          const { number, place, utilityId } = pole
          const id = `${act.id}-${placed.indexOf(pole)}`
          put(model, 'poles', { ...place, deletedAt: null, id, lineId, number, utilityId })

          return id
        })
        placePoles(model, lineId, ids, afterPoleId)
      }
      requireUniqueNumbers(model, lineId)
    },
    choose(user) {
      const { id, lineId } = user.one('poles')
      const other = user.any('poles', each => each.lineId === lineId && each.id !== id)
      const added = { number: user.poleNumber(), place: user.place(), utilityId: `T-${user.integer(1, 99)}` }
      const changes = user.someOf({ number: user.poleNumber(), place: user.place(), utilityId: user.text() })

      return {
        edits: [{ changes, poleId: id }],
        lineId,
        ...user.either(
          () => ({ deletedIds: [], runs: [{ afterPoleId: other.id, poles: [added, { id }] }] }),
          () => ({
            deletedIds: [],
            runs: [
              { afterPoleId: null, poles: [{ id }] },
              { afterPoleId: other.id, poles: [added] }
            ]
          }),
          () => ({ deletedIds: [other.id], runs: [{ afterPoleId: id, poles: [{ ...added, number: other.number }] }] })
        )
      }
    },
    isContested: true,
    roles
  },

  setAccessNote: {
    apply: (model, { assetId, assetType, note }, act) =>
      edit(model, findLive(model, `${assetType}s`, assetId), { accessNote: note }, act),
    choose(user) {
      const assetType = user.pick(['line', 'pole', 'substation'])

      return { assetId: user.one(`${assetType}s`).id, assetType, note: user.text() }
    },
    isContested: true,
    roles
  }
}
