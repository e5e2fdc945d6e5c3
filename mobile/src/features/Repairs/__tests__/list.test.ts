import { moveOn } from '@pli/domain/repairs/moves'
import { DAY, HOUR, MINUTE } from '@pli/domain/time'
import {
  happen,
  loseSignal,
  openApp,
  phone,
  pocket,
  press,
  regainSignal,
  seedHazard,
  seedLine,
  startRepairCompany,
  syncNow,
  takeOut,
  tap,
  typeInto,
  wait
} from '@rig'
import { chooseDevice, layOut } from '@rig/layout'
import { fireEvent, screen, within } from '@testing-library/react-native'

const AS_LINEMAN = { as: 'lineman', url: '/repairs' }
const AS_COORDINATOR = { as: 'tlc', url: '/repairs' }
const rows = () => screen.queryAllByTestId('repair-row')
const listed = () => rows().map(row => row.props['aria-label'].split(' ')[1])
const rowOf = pole => within(rows()[listed().indexOf(pole)])

/** The list reuses its rows, so their order in the tree is not the one on screen. */
async function fromTheTop() {
  const layout = await layOut()
  const tops = new Map(listed().map((pole, at) => [pole, layout.frameOf(rows()[at]).y]))

  return listed().sort((a, b) => tops.get(a) - tops.get(b))
}

function hold(server, id, holdReason, note = '') {
  server.run(server.members.tlc, 'holdRepair', { ...moveOn(server.get(id)), holdReason, note })

  return id
}

function edit(server, id, changes) {
  return server.put('repairs', { ...server.get(id), ...changes }).id
}

it('shows a hold at once, with who and why, offers no Start, and moves no row', async () => {
  const server = startRepairCompany()
  const first = server.assign(server.report('1', { madeAt: Date.now() - DAY }))
  server.assign(server.report('2'))
  await openApp(server, AS_LINEMAN)
  const before = (await layOut()).frameOf(rows()[1])
  hold(server, first, 'outage', 'Switching order 41')
  await syncNow()

  expect(rowOf('1').getByText('On hold for outage, by Coordinator A: Switching order 41')).toBeOnTheScreen()
  expect(rowOf('1').queryByRole('button', { name: 'Start' })).toBeNull()
  expect(rowOf('2').getByRole('button', { name: 'Start' })).toBeOnTheScreen()
  expect((await layOut()).frameOf(rows()[1])).toEqual(before)
})

it('moves no row when a notice arrives', async () => {
  const server = startRepairCompany()
  const [first] = ['1', '2'].map(number => server.assign(server.report(number)))
  await openApp(server, AS_LINEMAN)
  const before = (await layOut()).frameOf(rows()[0])
  await loseSignal()
  await tap(rowOf('1').getByRole('button', { name: 'Start' }))
  hold(server, first, 'outage')
  await regainSignal()

  expect(server.records.all('notices')).not.toEqual([])
  expect((await layOut()).frameOf(rows()[0])).toEqual(before)
})

describe('on opening the app', () => {
  async function openWithOneJob() {
    const server = startRepairCompany()
    server.assign(server.report('1'))
    await openApp(server, AS_LINEMAN)
    await pocket()
    server.assign(server.report('2', { severity: 'critical' }))
    phone.link.silenceMs = 1000

    return server
  }

  it.each([
    ['afresh', server => openApp(server, AS_LINEMAN)],
    ['from the pocket', takeOut]
  ])('%s, a new critical job comes first, and a tap already on its way starts nothing', async (_, open) => {
    const server = await openWithOneJob()
    await open(server)
    expect(listed()).toEqual(['1'])
    while (listed().length === 1) await wait(100)
    await wait(100)
    expect(await fromTheTop()).toEqual(['2', '1'])

    const start = () => happen(() => fireEvent.press(rowOf('2').getByRole('button', { name: 'Start' })))
    await start()
    await wait(1000)
    expect(rowOf('2').getByText('Assigned')).toBeOnTheScreen()
    await start()
    await wait()
    expect(rowOf('2').getByText('In progress')).toBeOnTheScreen()
  })

  it('rows that are being touched stay, and the button tells of the critical job', async () => {
    await openApp(await openWithOneJob(), AS_LINEMAN)
    fireEvent(screen.getByTestId('repair-list'), 'touchStart')
    await wait(5000)

    expect(await fromTheTop()).toEqual(['1', '2'])
    await press('Update list: 1 new critical')
    expect(await fromTheTop()).toEqual(['2', '1'])
  })
})

it.each([
  [47 * HOUR, /^47 h overdue/],
  [71 * HOUR, /^3 days overdue/]
])('does not understate how late a job is', async (late, words) => {
  const server = startRepairCompany()
  server.assign(server.report('1', { madeAt: Date.now() - DAY - late, severity: 'critical' }))
  await openApp(server, AS_LINEMAN)

  expect(screen.getByText(words)).toBeOnTheScreen()
})

it('keeps ticks through searches, and says when some are out of sight', async () => {
  const server = startRepairCompany()
  const ids = ['1', '2', '3'].map(number => server.report(number))
  await openApp(server, AS_COORDINATOR)
  await press('Select')
  await press(/^Select Pole 1/, 'checkbox')
  await press('Search')
  await typeInto('Search repairs', 'pole 3')
  await press(/^Select Pole 3/, 'checkbox')
  expect(screen.getByText('1 of the 2 selected is not in this list.')).toBeOnTheScreen()
  await press('Assign 2 selected')
  await press(/^Lineman A/)
  await press('Assign 2 repairs')

  expect(ids.map(id => server.get(id).status)).toEqual(['assigned', 'open', 'assigned'])
})

it('says why a queue shows none of a status or an assignee, and where they are', async () => {
  const server = startRepairCompany()
  server.finish(server.report('1'))
  await openApp(server, { as: 'tlc', url: '/repairs?queue=assign&status=done' })
  const reason = 'To assign holds only open repairs, which nobody has yet.'
  expect(screen.getByText(`${reason} None of them is Done.`)).toBeOnTheScreen()

  await openApp(server, { as: 'tlc', url: `/repairs?queue=assign&assignee=${server.members.lineman.id}` })
  expect(screen.getByText(reason)).toBeOnTheScreen()
  await press('Show 1 repair in All')
  expect(listed()).toEqual(['1'])
})

it('offers former assignees and deleted lines in the filter', async () => {
  const server = startRepairCompany()
  server.close(server.report('1'))
  server.report('2')
  edit(server, server.report('3'), { lineId: 'purged0000000000', lineName: 'Old spur' })
  server.put('members', { ...server.members.lineman, removedAt: Date.now() })
  server.put('lines', { ...server.records.get('lines', server.lineId), deletedAt: Date.now() })
  await openApp(server, { as: 'tlc', url: '/repairs?queue=history&sort=number' })
  await press(/^Filter and sort/)
  await press('Côte–Nord (deleted)', 'checkbox')
  expect(screen.getByRole('button', { name: 'Show 2 repairs' })).toBeOnTheScreen()
  await press('Old spur (deleted)', 'checkbox')
  expect(screen.getByRole('button', { name: 'Show 3 repairs' })).toBeOnTheScreen()
  await press('Lineman A (former)', 'checkbox')
  await press('Show 1 repair')

  expect(listed()).toEqual(['1'])
})

it('filters by crew, hold and due date, and keeps a filter under a name', async () => {
  const server = startRepairCompany()
  const mate = server.addMember('lineman', { crew: 'North, nights', name: 'Lineman B' })
  hold(server, server.assign(server.report('1', { severity: 'critical' }), mate), 'outage')
  hold(server, server.assign(server.report('2'), mate), 'outage')
  hold(server, server.assign(server.report('3'), mate), 'parts')
  server.assign(server.report('4'))
  await openApp(server, { as: 'tlc', url: '/repairs?queue=field' })
  await press(/^Filter and sort/)
  await press('North, nights (3)', 'checkbox')
  await press('Outage hold', 'checkbox')
  expect(screen.getByRole('checkbox', { name: 'North, nights (2)' })).toBeChecked()
  await press('Due by a date', 'checkbox')
  await typeInto('Due by the end of', '2001-02-30')
  expect(screen.getByText('Write a real date, as year-month-day.')).toBeOnTheScreen()
  await typeInto('Due by the end of', '2001-02-28')
  expect(screen.getByRole('button', { name: 'Show 0 repairs' })).toBeOnTheScreen()
  await press('Due within 7 days', 'checkbox')
  await press('Save this filter')
  await typeInto('Name', 'Tonight’s outage')
  await press('Save filter')

  await openApp(server, { as: 'tlc', url: '/repairs?queue=verify' })
  await press('More')
  await press('Tonight’s outage')
  expect(listed()).toEqual(['1'])
  await press('More')
  await press('Delete Tonight’s outage')
  expect(screen.queryByText('Saved filters')).toBeNull()
})

it('tells a coordinator how far each job has got, and to call about a critical one left unseen', async () => {
  const server = startRepairCompany()
  const ago = minutes => Date.now() - minutes * MINUTE
  edit(server, server.assign(server.report('1', { severity: 'critical' })), { turnAt: ago(61) })
  edit(server, server.assign(server.report('2')), { receivedAt: ago(12) })
  edit(server, server.assign(server.report('3')), { receivedAt: ago(12), seenAt: ago(5) })
  await openApp(server, { as: 'tlc', url: '/repairs?queue=field' })

  expect(rowOf('1').getByText('Assigned · sent 1 h ago')).toBeOnTheScreen()
  expect(rowOf('2').getByText('Assigned · on phone for 12 min')).toBeOnTheScreen()
  expect(rowOf('3').getByText('Assigned · seen 5 min ago')).toBeOnTheScreen()
  await press(/Attention/, 'tab')
  expect(rowOf('1').getByText('Not seen by the crew')).toBeOnTheScreen()
  await press('Call Lineman A')
  expect(phone.openedLinks).toEqual([`tel:${server.members.lineman.phoneE164}`])
})

it('lists a withdrawn repair in its own queue, and in no queue of work', async () => {
  const server = startRepairCompany()
  const withdrawal = { withdrawnAt: Date.now(), withdrawnReason: 'no_defect' }
  edit(server, server.assign(server.report('1', { madeAt: Date.now() - 40 * DAY })), withdrawal)
  edit(server, server.report('2'), withdrawal)
  await openApp(server, AS_COORDINATOR)
  for (const queue of ['To assign', 'In the field', 'Overdue']) {
    expect(screen.getByRole('tab', { name: queue })).toHaveTextContent(`0${queue}`)
  }
  await press('More')
  await press(/^Withdrawn/)

  expect(screen.getAllByText('Withdrawn: not a defect')).toHaveLength(2)
  expect(screen.queryByRole('button', { name: 'Assign' })).toBeNull()
})

it('gives a crew mate Directions, and Start where the job is the whole crew’s', async () => {
  const server = startRepairCompany()
  server.put('members', { ...server.members.lineman, crew: 'Crew 2' })
  const mate = server.addMember('lineman', { crew: 'Crew 2', name: 'Lineman B' })
  server.assign(server.report('1'), mate)
  edit(server, server.assign(server.report('2'), mate), { crew: 'Crew 2', isCrewJob: true })
  await openApp(server, { as: 'lineman', url: '/repairs?queue=crew' })

  expect(rowOf('1').getByRole('button', { name: 'Directions' })).toBeOnTheScreen()
  expect(rowOf('1').queryByRole('button', { name: 'Start' })).toBeNull()
  expect(rowOf('2').getByRole('button', { name: 'Start' })).toBeOnTheScreen()
})

it('holds a whole list, and releases and assigns one line’s outage in four taps', async () => {
  const server = startRepairCompany()
  const crew = ['Lineman B', 'Lineman C'].map(name => server.addMember('lineman', { crew: 'Crew 2', name }))
  const ids = ['1', '2', '3'].map(number => server.report(number))
  await openApp(server, AS_COORDINATOR)
  await press('Other actions')
  await press('Hold')
  await press('Outage', 'radio')
  await press('Put on hold')
  hold(server, ids[2], 'parts')
  const elsewhere = hold(server, seedHazard(server, 'pole', seedLine(server).poleIds[0], 'major').id, 'outage')
  await syncNow()

  await press('More')
  await press('Outage · Côte–Nord')
  await press('Release and assign 3')
  await press('With crew: Crew 2, led by Lineman B')
  expect([...ids, elsewhere].map(server.get)).toMatchObject([
    { assigneeId: crew[0].id, holdReason: null },
    { assigneeId: crew[0].id, holdReason: null },
    { assigneeId: crew[0].id, holdReason: 'parts' },
    { assigneeId: null, holdReason: 'outage' }
  ])
})

it('sets the due date of a selection, and withdraws another', async () => {
  const server = startRepairCompany()
  const ids = ['1', '2', '3'].map(number => server.report(number))
  const dueAt = server.get(ids[2]).dueAt
  await openApp(server, AS_COORDINATOR)

  async function choose(action, ...poles) {
    await press('Select')
    for (const pole of poles) await press(new RegExp(`^Select Pole ${pole}`), 'checkbox')
    await press('Other actions')
    await press(action)
  }

  await choose('Set due date', 1, 2)
  await typeInto('Due by the end of', '2031-05-04')
  await typeInto('Why it changes', 'Outage window')
  await press('Change due date')
  await choose('Withdraw', 2, 3)
  await press('Not a defect', 'radio')
  await press('Withdraw')

  const moved = new Date(2031, 4, 5).getTime() - 1
  expect(ids.map(server.get)).toMatchObject([
    { dueAt: moved, withdrawnReason: null },
    { dueAt: moved, withdrawnReason: 'no_defect' },
    { dueAt, withdrawnReason: 'no_defect' }
  ])
})

it('shows the share closed on time by crew, and lists what a row counts', async () => {
  const server = startRepairCompany()
  server.put('members', { ...server.members.lineman, crew: 'Crew 2' })
  server.close(server.report('1', { madeAt: Date.now() - 40 * DAY }))
  server.close(server.report('2'))
  server.report('3')
  await openApp(server, AS_COORDINATOR)
  await press('More')
  await press('Backlog')
  await press('Crew', 'radio')

  expect(screen.getByRole('button', { name: 'Crew 2' })).toHaveTextContent(
    'Crew 21 of 2 on time · 0 open · 0 overdue50%'
  )
  await press('Crew 2')
  expect(listed().sort((a, b) => a - b)).toEqual(['1', '2'])
})

it('leads from a line to its overdue repairs', async () => {
  const server = startRepairCompany()
  server.report('1', { madeAt: Date.now() - 40 * DAY })
  server.report('2')
  await openApp(server, { as: 'lineman', url: '/lines' })
  expect(screen.getByRole('link', { name: '2 open repairs on Côte–Nord' })).toBeOnTheScreen()
  await press('1 overdue repair on Côte–Nord', 'link')

  expect(listed()).toEqual(['1'])
})

it('fits four jobs on a phone, whatever their notes and reasons', async () => {
  const long = 'The photo does not show the new string, and the old one still lies at the foot. '.repeat(10)
  const server = startRepairCompany(['1', '2', '3', '4', '5'])
  for (const number of ['1', '2', '3', '4']) server.assign(server.report(number, { description: long }))
  const id = server.finish(server.report('5', { severity: 'critical' }))
  server.run(server.members.tlc, 'sendBackRepair', { ...moveOn(server.get(id)), reason: long })
  chooseDevice('phone')
  await openApp(server, AS_LINEMAN)
  const layout = await layOut()

  expect(layout.rowsInView()).toBeGreaterThanOrEqual(4)
  expect([layout.smallTargets(), layout.spills()]).toEqual([[], []])
})
