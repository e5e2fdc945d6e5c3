import { moveOn } from '@pli/domain/repairs/moves'
import { openApp, phone, press, pressLast, startRepairCompany } from '@rig'
import { chooseDevice, layOut } from '@rig/layout'
import { screen } from '@testing-library/react-native'

async function expectFit(place, mainButton) {
  const layout = await layOut()
  const isMainInView = layout.isInView(screen.getAllByRole('button', { name: mainButton }).at(-1))

  expect({ isMainInView, place, small: layout.smallTargets(), spills: layout.spills() }).toEqual({
    isMainInView: true,
    place,
    small: [],
    spills: []
  })
}

test('a repair with much to say, and each sheet on it, fit 320 points with text at 200%', async () => {
  const server = startRepairCompany()
  const { contractor, lineman, tlc } = server.members
  for (const member of [contractor, lineman]) server.put('members', { ...member, crew: 'Transmission crew 1' })
  const id = server.assign(server.report('1', { description: 'Washed out on the east side' }))
  const move = moveOn(server.get(id))
  server.report('1')
  server.assign(id, contractor)
  server.run(lineman, 'completeRepair', { ...move, note: 'Backfilled and tamped', photos: [] })
  server.run(tlc, 'holdRepairs', { note: 'Booked for Friday', reason: 'outage', repairIds: [id] })
  chooseDevice('smallPhone', { fontScale: 2 })
  phone.window = { ...phone.window, width: 320 }

  await openApp(server, { as: 'tlc', url: `/repair/${id}` })
  await expectFit('repair', 'Reassign')
  for (const [opener, mainButton] of [
    ['End the hold', 'End this hold'],
    ['Compare and merge', 'Keep R-1'],
    ['Accept the work', 'Accept as done'],
    [/^Severity/, 'Regrade to critical'],
    [/^Due date/, 'Change due date'],
    ['Put on hold', 'Put on hold'],
    ['Withdraw', 'Withdraw'],
    ['Reassign', 'Close']
  ]) {
    await press(opener)
    await expectFit(opener, mainButton)
    await pressLast('Close')
  }

  await openApp(server, { as: 'contractor', on: 'the truck', url: `/repair/${id}` })
  await expectFit('held job', 'Directions')
  await press(/put a job of yours on hold/)
  await expectFit('notices', 'Got it')
  await press('Got it')
  await press('Report a problem')
  await expectFit('report', 'Send to the coordinator')
})
