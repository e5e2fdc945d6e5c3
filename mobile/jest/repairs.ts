import { poleRef } from '@pli/domain/assets/assetRef'
import { childId, hazardIdOf, repairIdOf } from '@pli/domain/ids'
import { moveOn } from '@pli/domain/repairs/moves'

import { startFakeServer } from './fakeServer'

/** A fake server with one line, whose poles stand about 330 m apart going north, and ways to put repairs on them. */
export function startRepairServer(numbers = ['1', '2', '3', '4']) {
  const server = startFakeServer()
  const { inspector, lineman, tlc } = server.members
  const line = { endSubstationId: null, inspectorIds: [], name: 'Côte–Nord', startSubstationId: null, voltageKv: 138 }
  const lineId = server.run(tlc, 'createLine', line)
  const poles = numbers.map((number, at) => ({ number, place: { lat: 50 + at * 0.003, lon: 11 } }))
  const polesId = server.run(tlc, 'addPoles', { lineId, poles })
  const get = id => server.records.get('repairs', id)

  function hazardAt(number, details = {}) {
    const pole = server.records.get('poles', childId(polesId, numbers.indexOf(number)))
    const assets = [poleRef(pole, line.name)]

    return { assets, description: '', photos: [], severity: 'major', type: 'washout', ...details }
  }

  /** Gives the new repair's id. */
  function report(number, { madeAt = Date.now(), ...details } = {}) {
    return repairIdOf(hazardIdOf(server.run(inspector, 'reportHazard', hazardAt(number, details), { madeAt }), 0))
  }

  function assign(id, to = lineman) {
    server.run(tlc, 'assignRepairs', { assigneeId: to.id, moves: [moveOn(get(id))] })

    return id
  }

  function finish(id, note = 'Fixed') {
    server.run(lineman, 'startRepair', moveOn(get(assign(id))))
    server.run(lineman, 'completeRepair', { ...moveOn(get(id)), note, photos: [] })

    return id
  }

  function close(id) {
    server.run(tlc, 'verifyRepair', moveOn(get(finish(id))))

    return id
  }

  return Object.assign(server, { assign, close, finish, get, hazardAt, lineId, report })
}
