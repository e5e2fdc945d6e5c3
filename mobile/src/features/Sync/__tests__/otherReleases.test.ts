import { assetRefOf } from '@pli/domain/assets/assetRef'
import { CHECKLISTS } from '@pli/domain/inspections/checklists'
import { happen, launch, newId, openApp, seedLine, startCompany, syncNow, workspace } from '@rig'
import { screen } from '@testing-library/react-native'

test('a change that the server is too old for waits, with the one that depends on it, and the screen says why', async () => {
  const server = startCompany()
  await openApp(server, { as: 'tlc', url: '/sync-status' })
  const upgradeServer = server.proxy('POST /sync', ({ body: { commands, cursor, epoch } }) => {
    const results = commands.map(({ id }) => ({ id, outcome: 'unsupported' }))

    return { body: { changes: {}, cursor, epoch, hasMore: false, results } }
  })
  const line = { endSubstationId: null, inspectorIds: [], name: 'Ridge', startSubstationId: null, voltageKv: 138 }
  const lineId = await happen(() => workspace().issue('createLine', line))
  await happen(() => workspace().issue('addPoles', { lineId, poles: [{ number: '1', place: { lat: 40, lon: -77 } }] }))
  await syncNow()
  expect(screen.getByText('The server needs upgrading. 2 changes pending.')).toBeOnTheScreen()
  expect(screen.getAllByText(/once the server is upgraded/)).toHaveLength(2)

  upgradeServer()
  await syncNow()
  expect(screen.getByText('Everything is sent.')).toBeOnTheScreen()
  expect(server.records.all('poles')).toHaveLength(1)
})

test('a refusal with a code from a newer server shows its message', async () => {
  const server = startCompany()
  await openApp(server, { as: 'lineman', url: '/sync-status' })
  server.proxy('POST /sync', () => ({ body: { code: 'on_leave', message: 'You are on leave.' }, status: 403 }))
  await syncNow()

  expect(screen.getByText('Sync failed. You are on leave.')).toBeOnTheScreen()
})

test('a coordinator sees whose app needs updating', async () => {
  const server = startCompany()
  const { lineman } = server.members
  const owner = { companyId: server.companyId, userId: lineman.id }
  server.call(lineman, 'POST', '/sync', {
    ...owner,
    commands: [],
    cursor: null,
    deviceId: newId(),
    epoch: null,
    sentAt: 0
  })
  await openApp(server, { as: 'tlc', url: '/team' })

  expect(screen.getAllByText('App needs updating')).toHaveLength(1)
  expect(screen.getByRole('button', { name: /Lineman A/ })).toHaveTextContent(/App needs updating/)
})

test('a status, hold, item, role and timeline entry from a newer server break no screen', async () => {
  const server = startCompany()
  const { inspector, lineman, tlc } = server.members
  const { lineId, poleIds } = seedLine(server)
  const asset = assetRefOf(server.records, 'pole', poleIds[0])
  const findings = CHECKLISTS.pole.map((item, index) => ({
    item,
    note: '',
    photos: [],
    rating: index ? 'ok' : 'major'
  }))
  const inspectionId = server.run(inspector, 'submitInspection', {
    asset,
    findings,
    hazards: [],
    position: null,
    startedAt: 0
  })
  const [{ id }] = server.records.all('repairs')
  server.run(tlc, 'assignRepairs', { assigneeId: lineman.id, moves: [{ repairId: id, turnId: null }] })
  const change = (kind, changes) => server.put(kind, { ...server.records.all(kind)[0], ...changes })
  change('repairs', { holdReason: 'high_wind', item: 'guy_wire', status: 'under_review' })
  change('events', { type: 'escalated' })
  change('findings', { item: 'guy_wire' })
  server.put('members', { ...server.records.get('members', lineman.id), role: 'auditor' })

  await openApp(server, { as: 'tlc', url: '/repairs?queue=all' })
  expect(screen.getByRole('button', { name: /Pole 1 · Guy wire/ })).toHaveTextContent(/Under review/)
  await launch(`/repair/${id}`)
  expect(screen.getByText(/^On hold for high wind/)).toBeOnTheScreen()
  expect(screen.getByText('Escalated by Coordinator A')).toBeOnTheScreen()
  await launch(`/inspection/${inspectionId}`)
  expect(screen.getByText('Guy wire')).toBeOnTheScreen()
  await launch('/team')
  expect(screen.getByText(/^Auditor · /)).toBeOnTheScreen()
  for (const as of ['inspector', 'lineman']) {
    await openApp(server, { as, on: as })
    for (const url of [
      '/map',
      '/repairs',
      '/profile',
      `/line/${lineId}`,
      `/asset/pole/${poleIds[0]}`,
      `/repair/${id}`
    ]) {
      await launch(url)
      expect(screen.queryByText('This screen could not be shown')).toBeNull()
    }
    expect(screen.getByText(/^On hold for high wind/)).toBeOnTheScreen()
  }
})
