import { assetRefOf } from '@pli/domain/assets/assetRef'
import { moveOn } from '@pli/domain/repairs/moves'
import { HOUR } from '@pli/domain/time'
import { loseSignal, openApp, press, startCompany, typeInto, wait } from '@rig'
import { screen } from '@testing-library/react-native'

let server, lineman

const sent = method => server.sent(`${method} /members/{id}`)

beforeEach(() => {
  server = startCompany()
  const { inspector, tlc } = server.members
  lineman = server.put('members', { ...server.members.lineman, crew: 'Crew 2', lastSyncAt: Date.now() - 3.5 * HOUR })
  const lineId = server.run(tlc, 'createLine', {
    endSubstationId: null,
    inspectorIds: [],
    name: 'North',
    startSubstationId: null,
    voltageKv: 138
  })
  const assets = [assetRefOf(server.records, 'line', lineId)]
  server.run(inspector, 'reportHazard', { assets, description: '', photos: [], severity: 'major', type: 'washout' })
  server.run(tlc, 'assignRepairs', { assigneeId: lineman.id, moves: server.records.all('repairs').map(moveOn) })
})

describe('Members', () => {
  it('drops the error about the invite code once the server gives it', async () => {
    const refusal = JSON.stringify({ code: 'internal', message: 'The server failed.' })
    const end = server.proxy('GET /companies/invite', () => ({ body: refusal, status: 500 }))
    await openApp(server, { as: 'tlc', url: '/team' })
    expect(screen.getByText('The server failed.')).toBeOnTheScreen()
    end()
    await wait(11_000)
    expect(screen.queryByText('The server failed.')).toBeNull()
  })

  it('shows the invite code, and replaces it after a question', async () => {
    await openApp(server, { as: 'tlc', url: '/team' })
    const inviteCode = () => server.call(server.members.tlc, 'GET', '/companies/invite').inviteCode
    const first = inviteCode()
    expect(screen.getByText(first)).toBeOnTheScreen()
    await press('Replace')
    await press('Replace code')
    expect(inviteCode()).not.toBe(first)
    expect(screen.getByText(inviteCode())).toBeOnTheScreen()
  })

  it('lists members offline, and says that the code needs a connection', async () => {
    await openApp(server, { as: 'tlc', url: '/profile' })
    await loseSignal()
    await press(/Members/)
    expect(screen.getByText(/Inviting or changing a member needs a connection/)).toBeOnTheScreen()
    expect(screen.getByText('Lineman, Crew 2 · Last synced 3 h ago')).toBeOnTheScreen()
  })

  it('is closed to other roles', async () => {
    await openApp(server, { as: 'inspector', url: '/team' })
    expect(screen.getByText('Coordinators manage members')).toBeOnTheScreen()
    expect(server.requests.map(request => request.route)).not.toContain('GET /companies/invite')
  })

  it('sends only the field that changed, and shows it in the list', async () => {
    await openApp(server, { as: 'tlc', url: '/team' })
    await press(/Contractor A/)
    await typeInto('Crew', 'Crew 7')
    await press('Save')
    await wait()
    expect(sent('PATCH')).toMatchObject([{ body: { crew: 'Crew 7' } }])
    expect(sent('PATCH')[0].body).not.toHaveProperty('role')
    expect(screen.getByText(/^Contractor, Crew 7/)).toBeOnTheScreen()
  })

  it('warns of the last sync, open repairs and unsent work before a removal or a loss of repairs', async () => {
    await openApp(server, { as: 'tlc', url: '/team' })
    await press(/Lineman A/)
    await press(/^Inspector/, 'radio')
    await press('Save')
    expect(screen.getByText(/^Last synced 3 h ago\. 1 unfinished repair will go back to Open\./)).toBeOnTheScreen()
    await press('Cancel')
    expect(sent('PATCH')).toEqual([])

    await press('Remove')
    expect(screen.getByText(/Work not yet sent from their phone will be lost/)).toBeOnTheScreen()
    await press('Remove member')
    await wait()
    expect(screen.getByText('3 members')).toBeOnTheScreen()
  })

  it('offers no way to demote or remove the last coordinator', async () => {
    await openApp(server, { as: 'tlc', url: `/team/${server.members.tlc.id}` })
    expect(screen.getByRole('radio', { name: /^Lineman/ })).toBeDisabled()
    expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull()
  })
})
