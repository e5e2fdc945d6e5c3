import { assetRefOf, poleRef } from '@pli/domain/assets/assetRef'
import { childId, hazardIdOf, repairIdOf } from '@pli/domain/ids'
import { moveOn } from '@pli/domain/repairs/moves'

import { startCompany } from './company'

/** A 138 kV line that runs north from 50°N 11°E, with a pole each 111 m. Gives its id and its poles' ids. */
export function seedLine(server, poleCount = 3, details = {}) {
  const line = { endSubstationId: null, inspectorIds: [], name: 'Hill', startSubstationId: null, voltageKv: 138 }
  const lineId = server.run(server.members.tlc, 'createLine', { ...line, ...details })
  const poles = Array.from({ length: poleCount }, (_, index) => ({
    number: `${index + 1}`,
    place: { lat: 50 + index / 1000, lon: 11 }
  }))
  const polesId = poleCount > 0 && server.run(server.members.tlc, 'addPoles', { lineId, poles })

  return { lineId, poleIds: poles.map((_, index) => childId(polesId, index)) }
}

/** Gives the repair that it opens, if it does. */
export function seedHazard(server, assetType, assetId, severity, type = 'vegetation') {
  const assets = [assetRefOf(server.records, assetType, assetId)]
  server.run(server.members.inspector, 'reportHazard', { assets, description: '', photos: [], severity, type })

  return server.records.where('repairs', 'assetId', assetId).at(-1)
}

/** As much of a PDF as the server and the viewer look at. */
export function pdfOf(size) {
  return Buffer.concat([Buffer.from('%PDF-1.4\n')], size)
}

/** Attaches a document to a line, and uploads it unless told not to. Gives its id. */
export function seedDocument(server, lineId, { bytes = pdfOf(1000), isUploaded = true, ...details } = {}) {
  const file = { lineId, mimeType: 'application/pdf', sizeBytes: bytes.length, title: 'Plan', ...details }
  const id = server.run(server.members.tlc, 'attachDocument', file)
  if (isUploaded) server.upload(server.members.tlc, 'documents', id, bytes)

  return id
}

/** A company with one line, whose poles stand about 330 m apart going north, and ways to put repairs on them. */
export function startRepairCompany(numbers = ['1', '2', '3', '4']) {
  const server = startCompany()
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
