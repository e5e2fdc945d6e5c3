import { HOUR } from '@pli/domain/time'
import {
  loseSignal,
  openApp,
  phone,
  press,
  pressLast,
  regainSignal,
  startRepairCompany,
  syncNow,
  typeInto,
  wait
} from '@rig'
import { moveOn } from '@pli/domain/repairs/moves'
import { screen } from '@testing-library/react-native'

const at = id => ({ url: `/repair/${id}` })

function withCrew(server) {
  server.put('members', { ...server.members.lineman, crew: 'Crew 1' })

  return server.addMember('lineman', { crew: 'Crew 1', name: 'Lineman B' })
}

it('merges a likely repeat in three taps from the list, and undoes it', async () => {
  const server = startRepairCompany()
  const first = server.report('1', { madeAt: Date.now() - HOUR })
  const second = server.report('1', { description: 'Worse after rain', severity: 'critical' })
  await openApp(server, { as: 'tlc', url: '/repairs' })
  await pressLast(/Pole 1 · Washout/)
  await press('Compare and merge')
  await press('Keep R-1')
  expect(server.get(second)).toMatchObject({ duplicateOfId: first, status: 'open', withdrawnReason: 'duplicate' })
  expect(server.get(first)).toMatchObject({ dueAt: server.get(second).dueAt, severity: 'critical' })

  await press(/^R-2 · Inspector A/)
  await press('Bring back')
  expect([first, second].map(id => server.get(id))).toMatchObject([{ severity: 'major' }, { withdrawnAt: null }])
})

it('names the crew before it withdraws started work, and tells them', async () => {
  const server = startRepairCompany()
  withCrew(server)
  const id = server.assign(server.report('1'))
  server.run(server.members.lineman, 'startRepair', moveOn(server.get(id)))
  await openApp(server, { ...at(id), as: 'tlc' })
  await press('Withdraw')
  await press('Not a defect', 'radio')
  await pressLast('Withdraw')
  expect(screen.getByText(/^Lineman A \(Crew 1\) has started this job/)).toBeOnTheScreen()
  await press('Withdraw started work')
  expect(server.records.all('hazards')).toMatchObject([{ status: 'resolved' }])

  await openApp(server, { as: 'lineman', on: 'the truck', url: '/repairs' })
  expect(screen.getByText(/^Coordinator A withdrew a job of yours.*not a defect/)).toBeOnTheScreen()
})

it('takes a crew’s report with its photo to the coordinator, who regrades the repair from it', async () => {
  const server = startRepairCompany()
  const id = server.assign(server.report('1'))
  const { dueAt } = server.get(id)
  await openApp(server, { ...at(id), as: 'lineman' })
  await loseSignal()
  await press('Report a problem')
  await typeInto('What you found', 'The base is rotten too')
  await press('Take photo: Problem')
  await press('Send to the coordinator')
  expect(screen.getByText('Choose what is wrong.')).toBeOnTheScreen()
  await press('More damage', 'radio')
  await press('Send to the coordinator')
  await regainSignal()
  await syncNow()

  await openApp(server, { ...at(id), as: 'tlc', on: 'the desk' })
  expect(screen.getByText(/^Lineman A found more damage.*rotten too/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: /^More damage found photo 1/ })).toBeOnTheScreen()
  await press('Regrade')
  await typeInto('Why it changes', 'Could fall')
  await press('Regrade to critical')
  await syncNow()
  expect(server.get(id)).toMatchObject({ firstDueAt: dueAt, firstSeverity: 'major', flags: null, severity: 'critical' })
  expect(server.get(id).dueAt).toBeLessThan(dueAt)
})

it('reports a job as on the phone, then as seen when it was opened with no signal', async () => {
  const server = startRepairCompany()
  const id = server.assign(server.report('1', { severity: 'critical' }))
  await openApp(server, { as: 'lineman', url: '/repairs' })
  expect(server.get(id)).toMatchObject({ receivedAt: expect.any(Number), seenAt: null })
  await loseSignal()
  await syncNow()
  await wait(5000)
  const openedAt = Date.now()
  await press(/Pole 1 · Washout/)
  expect(screen.queryByText(/pending/)).toBeNull()
  await wait(20_000)
  await regainSignal()
  await syncNow()

  expect(Math.abs(server.get(id).seenAt - openedAt)).toBeLessThan(1000)
})

it('offers a call when a critical job is unseen after an hour', async () => {
  const server = startRepairCompany()
  const id = server.assign(server.report('1', { severity: 'critical' }))
  server.put('repairs', { ...server.get(id), turnAt: Date.now() - HOUR })
  await openApp(server, { ...at(id), as: 'tlc' })
  expect(screen.getByText(/^Lineman A was sent this critical job, and has not opened it/)).toBeOnTheScreen()
  await pressLast('Call Lineman A')

  expect(phone.openedLinks).toEqual([`tel:${server.members.lineman.phoneE164}`])
})

it('releases an outage to a crew with instructions, and a mate starts it', async () => {
  const server = startRepairCompany()
  const mate = withCrew(server)
  const id = server.report('1')
  server.run(server.members.tlc, 'holdRepairs', { note: '', reason: 'outage', repairIds: [id] })
  await openApp(server, { ...at(id), as: 'tlc' })
  await press('End the hold')
  expect(screen.getByText(/^Ending a hold is not a clearance/)).toBeOnTheScreen()
  await typeInto('Instructions (optional)', 'Bring the long pole')
  await press('With crew: Crew 1, led by Lineman A')
  await syncNow()

  await openApp(server, { ...at(id), as: mate, on: 'the truck' })
  expect(screen.getByText('Instructions: Bring the long pole')).toBeOnTheScreen()
  await press('Start')
  expect(server.get(id)).toMatchObject({ assigneeId: mate.id, crew: 'Crew 1', holds: null, status: 'in_progress' })
})

it('shows an asset’s access note on the job and in Directions', async () => {
  const server = startRepairCompany()
  const id = server.assign(server.report('1'))
  await openApp(server, { as: 'tlc', url: `/asset/pole/${server.get(id).assetId}` })
  await press('Add an access note')
  await typeInto('Gate, key, landowner', 'Key at the farm')
  await press('Save')

  await openApp(server, { ...at(id), as: 'lineman', on: 'the truck' })
  expect(screen.getByText('Key at the farm')).toBeOnTheScreen()
  await press('Directions')
  expect(screen.getByText('Key at the farm')).toBeOnTheScreen()
})

it('says beside Verify that a photo is the same as another repair’s', async () => {
  const server = startRepairCompany()
  const ids = ['1', '2'].map(number => server.assign(server.report(number)))
  const picture = outsideJest.require('sharp')({ create: { background: '#578', channels: 3, height: 30, width: 40 } })
  const bytes = await picture.jpeg().toBuffer()
  for (const id of ids) {
    await openApp(server, { ...at(id), as: 'lineman' })
    await press('Start')
    await press('Mark done')
    phone.camera.next = [{ bytes }]
    await press('Take photo')
    await press('Mark done')
    await syncNow()
  }
  await openApp(server, { ...at(ids[1]), as: 'tlc', on: 'the desk' })
  await wait(1000)

  expect(screen.getByText(/^Repaired photo 1 .*is the same picture as one of R-1/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: /^Verify/ })).toBeEnabled()
})
