import { moveOn } from '@pli/domain/repairs/moves'
import {
  happen,
  inApp,
  loseSignal,
  openApp,
  press,
  pressLast,
  regainSignal,
  seedLine,
  startCompany,
  startRepairCompany,
  typeInto,
  workspace
} from '@rig'
import { screen } from '@testing-library/react-native'

const LINE = { endSubstationId: null, inspectorIds: [], name: 'North', startSubstationId: null, voltageKv: 138 }
let server

beforeEach(() => {
  server = startCompany()
})

describe('Profile', () => {
  it.each([
    ['tlc', 'Coordinator (TLC)', 1],
    ['lineman', 'Lineman', 0]
  ])('shows a %s their details, and Members only if they manage them', async (as, role, links) => {
    await openApp(server, { as, url: '/profile' })
    for (const text of [role, '+1 814 555 0101', 'Test Power', 'Everything is sent.'])
      expect(screen.getByText(text)).toBeOnTheScreen()
    expect(screen.queryAllByRole('button', { name: /Members/ })).toHaveLength(links)
  })

  it('saves a new name, and keeps it on screen if the save fails', async () => {
    await openApp(server, { as: 'lineman', url: '/profile' })
    await press('Edit your details')
    await typeInto('Full name', 'Lineman B')
    await loseSignal()
    await press('Save')
    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen()
    await regainSignal()
    await press('Save')
    expect(screen.getByText('Lineman B')).toBeOnTheScreen()
  })

  it('lets a coordinator rename the company offline, and nobody else', async () => {
    await openApp(server, { as: 'tlc', url: '/profile' })
    expect(screen.queryByRole('button', { name: 'Leave company' })).toBeNull()
    await loseSignal()
    await press('Test Power')
    await typeInto('Company name', 'Ridge Power')
    await press('Save')
    expect(screen.getByText('Ridge Power')).toBeOnTheScreen()
    await regainSignal()

    await openApp(server, { as: 'lineman', url: '/profile' })
    expect(screen.getByText('Ridge Power')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Ridge Power' })).toBeNull()
  })

  it('signs out offline, says what stays unsent, and sends it at the next sign-in', async () => {
    const app = await openApp(server, { as: 'tlc', url: '/profile' })
    await loseSignal()
    await happen(() => workspace().issue('createLine', LINE))
    await press('Sign out')
    expect(screen.getByText(/Not sent yet: 1 change\. This work stays on this device/)).toBeOnTheScreen()
    await pressLast('Sign out')
    expect(app.getPathname()).toBe('/welcome')

    await regainSignal()
    await openApp(server, { as: 'tlc', url: '/profile' })
    expect(server.records.all('lines')).toMatchObject([{ name: 'North' }])
  })

  it("counts a crew's unfinished Done form among the drafts", async () => {
    const repairs = startRepairCompany()
    const id = repairs.assign(repairs.report('1'))
    repairs.run(repairs.members.lineman, 'startRepair', moveOn(repairs.get(id)))
    await openApp(repairs, { as: 'lineman', url: `/repair/${id}/done` })
    await typeInto('What was done', 'Backfilled')
    await openApp(repairs, { as: 'lineman', url: '/profile' })
    await press('Sign out')
    expect(screen.getByText(/Not saved yet, and kept on this device: 1 draft\./)).toBeOnTheScreen()
  })

  it('names a draft before signing out, and before deleting it with the account', async () => {
    const { poleIds } = seedLine(server)
    await openApp(server, { as: 'inspector', url: `/inspect/pole/${poleIds[0]}` })
    await press('Rest are OK')
    await openApp(server, { as: 'inspector', url: '/profile' })

    await press('Sign out')
    expect(screen.getByText(/Not saved yet, and kept on this device: 1 draft\./)).toBeOnTheScreen()
    await press('Cancel')
    await press('Delete account')
    expect(screen.getByText(/lost with the account: 1 draft\./)).toBeOnTheScreen()
  })

  it('keeps the account when its deletion is refused, and leaves when it goes through', async () => {
    const app = await openApp(server, { as: 'tlc', url: '/profile' })
    await press('Delete account')
    await pressLast('Delete account')
    expect(screen.getByText(/A company needs a coordinator/)).toBeOnTheScreen()
    expect(inApp('@modules/session/session').useSession.getState().account).not.toBeNull()

    server.call(server.members.tlc, 'PATCH', `/members/${server.members.lineman.id}`, { role: 'tlc' })
    await press('Delete account')
    await pressLast('Delete account')
    expect(app.getPathname()).toBe('/welcome')
  })
})
