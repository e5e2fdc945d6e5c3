import { moveOn } from '@pli/domain/repairs/moves'
import { DAY } from '@pli/domain/time'
import {
  kill,
  loseSignal,
  newId,
  openApp,
  phone,
  press,
  regainSignal,
  startSampleCompany,
  syncNow,
  typeInto,
  wait
} from '@rig'
import { fireEvent, screen } from '@testing-library/react-native'

import {
  expectedEnd,
  inspectionOf,
  nameRepairs,
  OUTAGES,
  planStorm,
  readCsv,
  readGeoJson,
  readRecord,
  STORM
} from '../../../tests/storm'

async function tapsFor(steps) {
  const presses = jest.spyOn(fireEvent, 'press')
  await steps()
  const count = presses.mock.calls.length
  presses.mockRestore()

  return count
}

async function search(words) {
  if (!screen.queryByLabelText('Search repairs')) await press('Search')
  await typeInto('Search repairs', words)
  await wait(500)
}

async function pass(days) {
  await kill()
  await wait(days * DAY)
}

async function exported(name) {
  await press(name)

  return phone.shared.at(-1).bytes.toString()
}

const openRow = ({ pole }) => press(new RegExp(`Pole ${pole.number} · `))

test('a storm’s 40 findings are merged, regraded, held, released, done offline, verified and accounted for', async () => {
  const server = startSampleCompany()
  const { contractor, inspector, lineman, tlc } = server.members
  const get = ({ id }) => server.records.get('repairs', id)
  const before = server.records.all('repairs')
  const storm = planStorm(server.records.all('lines'), server.records.all('poles'))
  const { defects, findings, regraded, repeats } = storm
  const picture = outsideJest.require('sharp')({ create: { background: '#578', channels: 3, height: 30, width: 40 } })
  repeats[0].photoId = newId()
  for (const finding of findings) server.run(inspector, 'submitInspection', inspectionOf(finding, Date.now()))
  server.upload(inspector, 'photos', repeats[0].photoId, await picture.jpeg().toBuffer())
  nameRepairs(storm, server.records.all('repairs'))

  // Monday: the coordinator sorts the findings out.
  await openApp(server, { as: 'tlc', on: 'the office', url: '/repairs' })
  for (const repeat of repeats.slice(0, 2)) {
    await search(repeat.name)
    expect(screen.getByText(new RegExp(`^Likely a repeat of ${repeat.original.name}`))).toBeOnTheScreen()
    const taps = await tapsFor(async () => {
      await openRow(repeat)
      await press('Compare and merge')
      await press(`Keep ${repeat.original.name}`)
    })
    expect(get(repeat).duplicateOfId).toBe(repeat.original.id)
    expect(taps).toBe(3)
    await press('Back')
  }
  for (const { id, original } of repeats.slice(2)) {
    server.run(tlc, 'withdrawRepairs', { duplicateOfId: original.id, note: '', reason: 'duplicate', repairIds: [id] })
  }
  await syncNow()

  await search(regraded.name)
  await openRow(regraded)
  await press(/^Severity/)
  await typeInto('Why it changes', 'It hangs over the road')
  await press('Regrade to critical')
  await press('Back')

  await search(STORM)
  await press('Other actions')
  await press(/^Hold/)
  await press('Outage', 'radio')
  await typeInto('Note (optional)', 'Switching order 12')
  await press('Put on hold')
  await syncNow()
  expect(findings.filter(finding => get(finding).holdReason === 'outage')).toEqual(defects)

  // Wednesday: each line's outage goes to a crew.
  await pass(2)
  await openApp(server, { url: '/repairs' })
  for (const { count, crew, lead, line } of OUTAGES) {
    const taps = await tapsFor(async () => {
      await press('More')
      await press(new RegExp(`^Outage · ${line}`))
      await press(`Release and assign ${count}`)
      await press(`With crew: ${crew}, led by ${lead}`)
    })
    expect(taps).toBe(4)
  }
  await syncNow()
  expect(defects.map(get)).toMatchObject(defects.map(({ crew }) => ({ crew, holds: null, status: 'assigned' })))

  // Thursday: a mate of one crew and the lead of the other each do a job with no signal.
  await pass(1)
  const mate = server.records.all('members').find(member => member.name === 'Lineman B')
  for (const [worker, job] of [
    [mate, defects[0]],
    [contractor, defects.at(-1)]
  ]) {
    await openApp(server, { as: worker, on: worker.name, url: '/repairs' })
    await loseSignal()
    await press(/^My crew/, 'tab')
    await search(job.name)
    await press('Start')
    await press('Mark done')
    await press('Take photo')
    await typeInto('What was done', 'Replaced')
    await press('Mark done')
    await openApp(server)
    expect(get(job).status).toBe('assigned')
    await regainSignal()
    await syncNow()
    expect(get(job).status).toBe('done')
    Object.assign(job, { doneBy: worker.name, photos: 1 })
  }
  for (const [job, repair] of defects.slice(1, -1).map(each => [each, get(each)])) {
    const lead = job.crew === 'Crew 1' ? lineman : contractor
    server.run(lead, 'startRepair', moveOn(repair))
    server.run(lead, 'completeRepair', { ...moveOn(repair), note: 'Replaced', photos: [] })
    job.doneBy = lead.name
  }

  // Friday: the work is verified, and an auditor is answered.
  await pass(1)
  await openApp(server, { on: 'the office', url: `/repairs?queue=verify&q=${STORM}` })
  await search(defects[0].name)
  await press('Review')
  await wait(1000)
  await press(/^Verify/)
  await press('Back')
  expect(get(defects[0]).status).toBe('verified')
  for (const repair of defects.slice(1).map(get)) server.run(tlc, 'verifyRepair', moveOn(repair))
  await syncNow()

  await search(STORM)
  await press('More')
  await press(/^Closed/)
  await press('More')
  await press(/^Export/)
  const { rows, sheets, summary } = expectedEnd(storm, { isRegradedLate: true })
  const csv = readCsv(await exported('Export as CSV with commas'))
  expect(csv).toMatchObject(rows)
  expect(csv.filter(row => row.wasHeld).map(row => row['Days on hold'])).toEqual(defects.map(() => 2.1))
  expect(readGeoJson(await exported(/^Export as GeoJSON/))).toMatchObject(rows)
  const record = await exported(/^Close-out record/)
  expect(record).toContain(summary)
  expect(readRecord(record)).toMatchObject(sheets)
  expect(readRecord(record).find(sheet => sheet.Repair === regraded.name).text).toMatch(
    /hangs over the road.*Switching order 12.*Crew 1.*Started.*Done.*Verified/s
  )

  const decided = repairs =>
    repairs.map(({ assigneeId, dueAt, holds, status }) => ({ assigneeId, dueAt, holds, status }))
  expect(decided(before.map(get))).toEqual(decided(before))
}, 300_000)
