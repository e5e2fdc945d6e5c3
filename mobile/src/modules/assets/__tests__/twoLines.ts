import { recordsInMemory } from '@database/__tests__/recordsInMemory'
import { poleRef } from '@pli/domain/assets/assetRef'

const LINES = [
  { id: 'ridge', name: 'Ridge – Valley', numbers: ['007', '14', '17', '114', '12-3', '3-12'], voltageKv: 138 },
  { id: 'mill', name: 'Mill 7', numbers: ['1', '14', '138'], voltageKv: 69 }
]

/** Two lines with one repair at each pole. A pole and its repair both have an id such as "ridge 007". */
export function twoLines() {
  const lines = LINES.map(line => ({ ...line, deletedAt: null, inspectorIds: [] }))
  const poles = lines.flatMap(({ id: lineId, numbers }) =>
    numbers.map((number, index) => ({
      deletedAt: null,
      id: `${lineId} ${number}`,
      lat: 50 - index,
      lineId,
      lon: 11,
      number
    }))
  )
  const repairs = poles.map((pole, index) => ({
    ...poleRef(pole, lines.find(line => line.id === pole.lineId).name),
    doneNote: null,
    id: pole.id,
    item: 'crossarm',
    note: '',
    number: 500 + index
  }))

  return recordsInMemory({ lines, poles, repairs }).records
}
