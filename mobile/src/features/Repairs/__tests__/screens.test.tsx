import { moveOn } from '@pli/domain/repairs/moves'
import { DAY } from '@pli/domain/time'
import {
  happen,
  loseSignal,
  openApp,
  phone,
  press,
  pressLast,
  regainSignal,
  seedDocument,
  startRepairCompany,
  syncNow,
  typeInto,
  wait,
  workspace
} from '@rig'
import { screen } from '@testing-library/react-native'

const REPAIRS = { url: '/repairs' }

function listed() {
  return screen.queryAllByTestId('repair-row').map(row => row.props['aria-label'].split(' ')[1])
}

it('holds the rows through a sync, until the user updates the list', async () => {
  const server = startRepairCompany()
  const first = server.assign(server.report('1', { madeAt: Date.now() - DAY }))
  server.assign(server.report('2'))
  await openApp(server, { ...REPAIRS, as: 'lineman' })
  server.assign(first, server.members.contractor)
  server.assign(server.report('3', { severity: 'critical' }))
  await syncNow()

  expect(listed()).toEqual(['1', '2', '3'])
  expect(screen.getByText(/^Contractor A/)).toBeOnTheScreen()
  await press('Update list: 1 new critical')
  expect(new Set(listed())).toEqual(new Set(['2', '3']))
})

it('says whether a change has reached the office, and keeps a typed note through a kill', async () => {
  const server = startRepairCompany()
  const id = server.assign(server.report('1'))
  await openApp(server, { ...REPAIRS, as: 'lineman' })
  await loseSignal()
  await press('Start')
  expect(screen.getByText('Not sent')).toBeOnTheScreen()
  await regainSignal()
  await syncNow()
  expect(screen.getByText('Sent')).toBeOnTheScreen()

  await press('Mark done')
  await typeInto('What was done', 'Backfilled')
  await openApp(server, { as: 'lineman', url: `/repair/${id}/done` })
  await press('Mark done')
  await syncNow()
  expect(server.get(id)).toMatchObject({ doneNote: 'Backfilled', status: 'done' })
})

it('says on a held row that a job was sent back, and no longer that it was sent', async () => {
  const server = startRepairCompany()
  const id = server.assign(server.report('1'))
  await openApp(server, { ...REPAIRS, as: 'lineman' })
  await loseSignal()
  await press('Start')
  await press('Mark done')
  await press('Mark done')
  expect(screen.getByText('Add a note or a photo of the repair.')).toBeOnTheScreen()
  await typeInto('What was done', 'Backfilled')
  expect(screen.queryByText('Add a note or a photo of the repair.')).toBeNull()
  await press('Mark done')
  await regainSignal()
  await syncNow()
  expect(screen.getByText('Sent')).toBeOnTheScreen()

  server.run(server.members.tlc, 'sendBackRepair', { ...moveOn(server.get(id)), reason: 'Still leaning' })
  await syncNow()
  expect(screen.getByText('Sent back')).toBeOnTheScreen()
  expect(screen.queryByText('Sent')).toBeNull()
})

it('tells a lineman what became of a job that was taken from them, and counts it for the coordinator', async () => {
  const server = startRepairCompany()
  const id = server.assign(server.report('1'))
  const move = moveOn(server.get(id))
  server.assign(id, server.members.contractor)
  server.run(server.members.lineman, 'completeRepair', { ...move, note: 'Done with no signal', photos: [] })
  await openApp(server, { ...REPAIRS, as: 'lineman' })
  await press(/^Pole 1 · Washout is no longer your job/)
  expect(screen.getByText('“Done with no signal”')).toBeOnTheScreen()

  await openApp(server, { ...REPAIRS, as: 'tlc' })
  expect(screen.getByRole('tab', { name: 'Repairs, 1 waiting' })).toBeOnTheScreen()
  await press(/Attention/, 'tab')
  expect(screen.getByRole('button', { name: 'Accept the work' })).toBeOnTheScreen()
  await press('Pole 1 · Washout')
  await press('Mark as reviewed')
  await press('Back')
  expect(screen.getByRole('tab', { name: 'Repairs' })).toBeOnTheScreen()
})

it('leads to Members when nobody takes repairs', async () => {
  const server = startRepairCompany()
  for (const role of ['contractor', 'lineman']) server.put('members', { ...server.members[role], role: 'inspector' })
  server.report('1')
  const app = await openApp(server, { ...REPAIRS, as: 'tlc' })
  await press('Assign')
  await press('Go to Members')
  expect(app.getPathname()).toBe('/team')
})

it('offers a call when a critical finding has not left the phone', async () => {
  const server = startRepairCompany()
  await openApp(server, { ...REPAIRS, as: 'inspector' })
  await loseSignal()
  await happen(() => workspace().issue('reportHazard', server.hazardAt('1', { severity: 'critical' })))
  await wait()

  expect(screen.getByText('This critical finding has not left this device')).toBeOnTheScreen()
  await press('Call a coordinator')
  expect(phone.openedLinks).toEqual(['tel:+18145550101'])
})

it('assigns a selection, from a picker that shows crew and load', async () => {
  const server = startRepairCompany()
  const mate = server.addMember('lineman', { crew: 'Crew 2', name: 'Lineman B' })
  server.assign(server.report('4'), mate)
  const ids = ['1', '2', '3'].map(number => server.report(number))
  await openApp(server, { ...REPAIRS, as: 'tlc' })
  await press('Select')
  await press(/^Select Pole 1/, 'checkbox')
  // While selecting, the whole row ticks.
  await press(/Pole 3/)
  await press('Assign 2 selected')
  expect(screen.getByRole('button', { name: 'Lineman B' })).toHaveTextContent(/Crew 2 · 1 open job · never synced/)
  await press('Lineman B')
  await press('Assign 2 repairs')
  await syncNow()

  expect(ids.map(id => server.get(id).assigneeId)).toEqual([mate.id, null, mate.id])
  expect(listed()).toEqual(['2'])
})

it('puts a job on hold, and moves its due date only with a reason', async () => {
  const server = startRepairCompany()
  const id = server.report('1')
  await openApp(server, { as: 'tlc', url: `/repair/${id}` })
  await press('Put on hold')
  await press('Parts', 'radio')
  await pressLast('Put on hold')
  expect(screen.getByText(/^On hold for parts, by Coordinator A/)).toBeOnTheScreen()

  await press(/^Due date/)
  await typeInto('Due by the end of', '2031-05-04')
  await press('Change due date')
  expect(screen.getByText('Give a reason.')).toBeOnTheScreen()
  await typeInto('Why it changes', 'Outage window')
  await press('Change due date')
  await syncNow()
  expect(server.get(id)).toMatchObject({ dueAt: new Date(2031, 4, 5).getTime() - 1, holdReason: 'parts' })
})

it('filters the list from a bar of the backlog, and sets the days to repair', async () => {
  const server = startRepairCompany()
  server.report('1')
  server.assign(server.report('2', { madeAt: Date.now() - 40 * DAY }))
  await openApp(server, { ...REPAIRS, as: 'tlc' })
  await press('More')
  await press(/^Backlog/)
  await press('Major, 30 to 89 days: 1 repair')
  expect(listed()).toEqual(['2'])

  await press('More')
  await press(/^Days to repair/)
  await typeInto('Days for a major repair', '14')
  await press('Save')
  await syncNow()
  expect(server.records.all('companies')).toMatchObject([{ criticalDays: 1, majorDays: 14 }])
})

it('marks a likely repeat, assigns a hazard’s group, and lists the line’s documents', async () => {
  const server = startRepairCompany()
  const [first, second] = ['1', '4'].map(
    number => server.put('repairs', { ...server.get(server.report(number)), bulkGroupId: 'storm' }).id
  )
  const repeat = server.report('1')
  seedDocument(server, server.lineId, { title: 'Sag chart' })
  await openApp(server, { as: 'tlc', url: `/repair/${first}` })

  expect(screen.getByText('Likely a repeat')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Sag chart' })).toBeOnTheScreen()
  await press('Assign the group')
  await press('Contractor A')
  await press('Assign 2 repairs')
  await syncNow()
  expect([first, second, repeat].map(id => server.get(id).status)).toEqual(['assigned', 'assigned', 'open'])
})
