import { assetRefOf } from '@pli/domain/assets/assetRef'
import { childId } from '@pli/domain/ids'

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
