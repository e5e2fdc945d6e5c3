import { moveOn } from '@pli/domain/repairs/moves'
import {
  happen,
  loseSignal,
  openApp,
  press,
  pressLast,
  regainSignal,
  startRepairCompany,
  syncNow,
  typeInto,
  wait,
  workspace
} from '@rig'
import { screen } from '@testing-library/react-native'

const at = id => ({ url: `/repair/${id}` })
const button = name => screen.queryByRole('button', { name })

async function reconnect() {
  await regainSignal()
  await syncNow()
}

it('keeps a hold that a Start had not seen, tells the lineman, and flags the work', async () => {
  const server = startRepairCompany()
  const id = server.assign(server.report('1'))
  await openApp(server, { ...at(id), as: 'lineman' })
  await loseSignal()
  await press('Start')
  server.run(server.members.tlc, 'holdRepairs', { note: 'Booked for Friday', reason: 'outage', repairIds: [id] })
  await reconnect()

  expect(server.get(id)).toMatchObject({ holdReason: 'outage', status: 'in_progress' })
  expect(
    screen.getByText(/^On hold for outage, by Coordinator A.*Booked for Friday.*Treat the line as live/)
  ).toBeOnTheScreen()
  expect(button('End the hold')).toBeNull()
  await press(/1 more message/)
  expect(screen.getByText('You worked on a job that was on hold. The coordinator is told.')).toBeOnTheScreen()

  await openApp(server, { ...at(id), as: 'tlc', on: 'the desk' })
  expect(screen.getByText(/^Lineman A worked on this while it was on hold/)).toBeOnTheScreen()
})

it('offers no Start on a held job, and does not end a hold that arrived while the sheet was open', async () => {
  const server = startRepairCompany()
  const id = server.assign(server.report('1'))
  const hold = note => server.run(server.members.tlc, 'holdRepairs', { note, reason: 'parts', repairIds: [id] })
  hold('No bolts')
  await openApp(server, { ...at(id), as: 'lineman' })
  expect(button('Start')).toBeNull()
  await press('End the hold')
  hold('No arm either')
  await syncNow()
  await press('End this hold')

  expect(server.get(id).holds).toMatchObject([{ note: 'No arm either' }])
  expect(button(/Another hold was not ended/)).toBeOnTheScreen()
})

it('tells a coordinator whose Verify came too late what stands, through a restart, until they have seen it', async () => {
  const server = startRepairCompany()
  const id = server.finish(server.report('1'))
  await openApp(server, { ...at(id), as: 'tlc' })
  await loseSignal()
  await wait(1000)
  await press('Verify')
  const colleague = server.addMember('tlc', { name: 'Coordinator B' })
  server.run(colleague, 'sendBackRepair', { ...moveOn(server.get(id)), reason: 'Loose' })
  await reconnect()

  const told = 'Your verification came too late. Pole 1 · Washout is sent back to Lineman A.'
  await openApp(server, { as: 'tlc', url: '/repairs' })
  await press(told)
  await press('Got it')
  await openApp(server, { as: 'tlc', url: '/repairs' })
  expect(button(told)).toBeNull()
})

it('tells the author of a lost edit what stands, and what they had entered', async () => {
  const server = startRepairCompany()
  const { lineId } = server
  await openApp(server, { as: 'tlc', url: '/lines' })
  await loseSignal()
  await happen(() => workspace().issue('editLine', { changes: { name: 'Mine' }, lineId }))
  await wait(1000)
  server.run(server.addMember('tlc'), 'editLine', { changes: { name: 'Theirs' }, lineId })
  await reconnect()

  expect(button(/came too late.*Name is “Theirs”.*You had entered “Mine”/)).toBeOnTheScreen()
})

it('leads to a Done form that a reassignment stranded, and lets the coordinator accept its work', async () => {
  const server = startRepairCompany()
  const { contractor, lineman } = server.members
  const id = server.assign(server.report('1'))
  await openApp(server, { as: 'lineman', url: '/repairs' })
  await press('Start')
  await press('Mark done')
  await typeInto('What was done', 'Backfilled')
  await press('Take photo')
  server.assign(id, contractor)
  await openApp(server, { as: 'lineman', url: '/repairs' })
  expect(screen.queryByText('Everything is sent.')).toBeNull()
  // The list takes no taps just after its rows have moved.
  await wait(1000)
  await press(/Your note or photos for it are not sent/)
  await press('Send as done')
  await syncNow()

  await openApp(server, { ...at(id), as: 'tlc', on: 'the desk' })
  await press('Accept the work')
  await press('Accept as done')
  expect(server.get(id)).toMatchObject({ doneBy: lineman.id, doneNote: 'Backfilled', flags: null, status: 'done' })
  expect(server.get(id).donePhotoIds).toHaveLength(1)

  await openApp(server, { as: 'contractor', on: 'the second truck', url: '/repairs' })
  expect(button(/took a job off your list.*done by Lineman A/)).toBeOnTheScreen()
})

it('leaves started work out of a group’s assignment, and names who started it', async () => {
  const server = startRepairCompany()
  const { contractor, lineman } = server.members
  const ids = ['1', '2', '3'].map(
    number => server.put('repairs', { ...server.get(server.report(number)), bulkGroupId: 'storm' }).id
  )
  server.run(lineman, 'startRepair', moveOn(server.get(server.assign(ids[1]))))
  await openApp(server, { ...at(ids[0]), as: 'tlc' })
  await press('Assign the group')
  expect(screen.getByText('Lineman A has started this job.')).toBeOnTheScreen()
  // This one is started while the sheet is open.
  server.run(lineman, 'startRepair', moveOn(server.get(server.assign(ids[2]))))
  await syncNow()
  await press('Contractor A')
  await press('Assign 2 repairs')

  expect(ids.map(id => server.get(id).assigneeId)).toEqual([contractor.id, lineman.id, lineman.id])
  expect(button(/Your assignment came too late. Pole 3 · Washout is started by Lineman A/)).toBeOnTheScreen()
})

it('takes no photo for a verified repair, and tells a crew that its pole was deleted', async () => {
  const server = startRepairCompany()
  await openApp(server, { ...at(server.close(server.report('1'))), as: 'lineman' })
  expect(button('Add a photo')).toBeNull()

  const id = server.assign(server.report('2'))
  server.run(server.members.tlc, 'deletePole', { poleId: server.get(id).assetId })
  await openApp(server, { ...at(id), as: 'lineman' })
  expect(screen.getByText(/^This pole was deleted from the records/)).toBeOnTheScreen()
})

it('says in plain words which dates and days it takes, and offers no change once the work is done', async () => {
  const server = startRepairCompany()
  await openApp(server, { ...at(server.report('1')), as: 'tlc' })
  await press(/^Due date/)
  for (const date of ['9999-01-01', '0027-01-01', '1969-01-01']) {
    await typeInto('Due by the end of', date)
    expect(screen.getByText('Choose a date from today to 10 years ahead.')).toBeOnTheScreen()
    expect(button('Change due date')).toBeDisabled()
  }

  await openApp(server, { ...at(server.finish(server.report('2'))), as: 'tlc' })
  expect(button(/^Due date/)).toBeNull()

  await openApp(server, { as: 'tlc', url: '/repairs' })
  await press('More')
  await press(/^Days to repair/)
  await typeInto('Days for a major repair', '1,000')
  await pressLast('Save')
  expect(screen.getByText('Enter whole days, in digits only.')).toBeOnTheScreen()
})
