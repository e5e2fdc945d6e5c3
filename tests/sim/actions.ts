import { assetRefOf } from '@pli/domain/assets/assetRef'
import { CHECKLISTS, HAZARD_TYPES } from '@pli/domain/inspections/checklists'
import { moveOn } from '@pli/domain/repairs/moves'
import { HOLD_REASONS } from '@pli/domain/repairs/records'
import { isInField, isUnfinished, takesRepairs } from '@pli/domain/repairs/status'
import { isLive } from '@pli/domain/sync/fields'
import { DAY } from '@pli/domain/time'

import { PDF_BYTES } from './device'

const NOTES = [
  'Split at the bolt',
  'NUL \0 inside',
  'half an emoji \ud83d',
  '=1+1',
  "'; drop table repairs; --",
  'Ünïcödé ⚡'
]

class NothingToActOn extends Error {}

/** What a user of the device's role might do next with what the device shows, as `[type, input, options]`. */
export function chooseAction(device, random) {
  const { owner, records } = device.workspace
  const me = records.get('members', owner.userId)
  const upTo = most => Math.floor(random.between(0, most + 1))
  const times = (count, make) => Array.from({ length: count }, make)

  function some(kind, test = record => !record.deletedAt) {
    const matches = records.all(kind).filter(test)
    if (matches.length === 0) throw new NothingToActOn()

    // Members' ids come from the server, so they are not the same from run to run.
    return matches.sort((a, b) => (kind === 'members' ? a.name.localeCompare(b.name) : a.id.localeCompare(b.id)))
  }

  const one = (kind, test?) => random.pick(some(kind, test))
  const few = (kind, test?) => [...new Set(times(1 + upTo(2), () => one(kind, test)))]
  const note = () => random.pick(NOTES)
  const photos = () => times(upTo(5) === 0 ? 1 + upTo(1) : 0, device.newPhoto)
  const place = () => ({ lat: random.between(40, 41), lon: random.between(-78, -77) })
  // Few enough that two coordinators clash.
  const number = () => String(upTo(14))
  const ref = (type, record) => assetRefOf(records, type, record.id)
  const mine = (...statuses) =>
    moveOn(one('repairs', each => each.assigneeId === me.id && statuses.includes(each.status)))
  const done = () => moveOn(one('repairs', each => each.status === 'done'))
  const hazard = () => ({
    description: note(),
    photos: photos(),
    severity: random.pick(['minor', 'major', 'critical']),
    type: random.pick(HAZARD_TYPES)
  })

  function inspection() {
    const type = random.pick(['pole', 'pole', 'line', 'substation'])
    const asset = ref(type, one(`${type}s`))
    const findings = CHECKLISTS[type].map(item => {
      const rating = random.pick(['ok', 'ok', 'ok', 'ok', 'minor', 'major', 'critical'])

      return { item, note: note(), photos: rating === 'ok' ? [] : photos(), rating }
    })

    return [
      'submitInspection',
      { asset, findings, hazards: times(upTo(1), hazard), position: null, startedAt: device.workspace.now() }
    ]
  }

  function swapNumbers() {
    const first = one('poles')
    const second = one('poles', each => isLive(each) && each.lineId === first.lineId && each.id !== first.id)
    const edits = [
      { changes: { number: second.number }, poleId: first.id },
      { changes: { number: first.number }, poleId: second.id }
    ]

    return ['editPoles', { edits }]
  }

  function movePole() {
    const pole = one('poles')

    return [
      'movePole',
      { afterPoleId: one('poles', each => each.lineId === pole.lineId && each.id !== pole.id).id, poleId: pole.id }
    ]
  }

  const assign = () => [
    'assignRepairs',
    { assigneeId: one('members', takesRepairs).id, moves: few('repairs', isUnfinished).map(moveOn) }
  ]
  const verify = () => ['verifyRepair', done()]
  const sendBack = () => ['sendBackRepair', { ...done(), reason: note() }]
  const addPoles = () => [
    'addPoles',
    { lineId: one('lines').id, poles: times(1 + upTo(1), () => ({ number: number(), place: place() })) }
  ]
  const comment = () => ['commentOnRepair', { note: note(), repairId: one('repairs').id }]
  const hold = test => [
    'holdRepair',
    { ...moveOn(one('repairs', test)), holdReason: random.pick([...HOLD_REASONS, null]), note: '' }
  ]
  const start = () => ['startRepair', mine('assigned')]
  const complete = () => ['completeRepair', { ...mine('in_progress'), note: note(), photos: photos() }]

  const crew = [
    start,
    start,
    start,
    complete,
    complete,
    complete,
    complete,
    comment,
    () => ['addRepairPhotos', { ...mine('in_progress', 'done'), photos: [device.newPhoto()] }],
    () => hold(each => each.assigneeId === me.id && isInField(each))
  ]
  const choices = {
    contractor: crew,
    inspector: [
      inspection,
      inspection,
      () => ['reportHazard', { ...hazard(), assets: few('lines').map(line => ref('line', line)) }],
      () => ['resolveHazard', { hazardId: one('hazards', each => each.severity === 'minor').id }]
    ],
    lineman: crew,
    tlc: [
      ...times(10, () => assign),
      ...times(10, () => verify),
      ...times(10, () => sendBack),
      addPoles,
      addPoles,
      addPoles,
      swapNumbers,
      movePole,
      comment,
      () => hold(isUnfinished),
      () => [
        'createLine',
        {
          endSubstationId: null,
          inspectorIds: [],
          name: note(),
          startSubstationId: one('substations').id,
          voltageKv: 138
        }
      ],
      () => [
        'editLine',
        { changes: random.pick([{ name: note() }, { voltageKv: 1 + upTo(500) }]), lineId: one('lines').id }
      ],
      () => [
        'editPoles',
        { edits: [{ changes: random.pick([{ number: number() }, { place: place() }]), poleId: one('poles').id }] }
      ],
      () => ['editSubstation', { changes: { name: note() }, substationId: one('substations').id }],
      () => ['deletePole', { poleId: one('poles').id }],
      () => ['deleteLine', { lineId: one('lines').id }],
      () => [
        'attachDocument',
        { lineId: one('lines').id, mimeType: 'application/pdf', sizeBytes: PDF_BYTES, title: note() },
        { id: device.newPhoto().id }
      ],
      () => ['deleteDocument', { documentId: one('documents').id }],
      () => ['setDueDate', { dueAt: device.workspace.now() + DAY, reason: note(), repairId: one('repairs').id }],
      () => ['reviewLateEvidence', { repairId: one('repairs', each => each.hasLateEvidence).id }],
      () => ['setDueDays', { majorDays: 1 + upTo(60) }]
    ]
  }

  for (let tries = 0; me && tries < 6; tries++) {
    try {
      return random.pick(choices[me.role])()
    } catch (error) {
      if (!(error instanceof NothingToActOn)) throw error
    }
  }

  return undefined
}
