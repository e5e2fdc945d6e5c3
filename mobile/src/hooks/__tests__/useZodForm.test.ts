import { openApp, press, seedLine, startCompany, syncNow, typeInto, workspace } from '@rig'
import { screen } from '@testing-library/react-native'

const errors = () => screen.queryAllByText(/^Enter /).length

test('errors wait for the first submit, then follow the typing in every field', async () => {
  await openApp(startCompany(), { url: '/welcome/sign-up' })
  await typeInto('Email', 'someone@')
  expect(errors()).toBe(0)

  await typeInto('Phone number', '+')
  await press('Send me a code')
  expect(errors()).toBe(3)
  await typeInto('Full name', 'Inspector B')
  expect(errors()).toBe(2)
  await typeInto('Full name', '')
  expect(errors()).toBe(3)
})

test('the next pole starts afresh, with no errors until it is saved', async () => {
  const server = startCompany()
  await openApp(server, { as: 'tlc', url: `/pole/new?lineId=${seedLine(server, 0).lineId}` })
  await typeInto('Latitude', '50.1')
  await typeInto('Longitude', '11')
  await press('Save and next')
  await typeInto('Latitude', '-')

  expect(screen.getByLabelText('Pole number')).toHaveDisplayValue('2')
  expect(screen.getByLabelText('Latitude').props['aria-invalid']).toBe(false)
})

test('an edit carries only the fields that end up different', async () => {
  const server = startCompany()
  const { lineId } = seedLine(server)
  await openApp(server, { as: 'tlc', url: `/line/${lineId}/edit` })
  await press('Inspector A', 'checkbox')
  await press('Inspector A', 'checkbox')
  await typeInto('Name', 'Valley')
  await typeInto('Name', 'Hill')
  await typeInto('Voltage (kV)', '220')
  server.run(server.members.tlc, 'editLine', {
    changes: { inspectorIds: [server.members.inspector.id], name: 'Ridge' },
    lineId
  })
  await press('Save line')
  await syncNow()

  expect(workspace().records.get('lines', lineId)).toMatchObject({
    inspectorIds: [server.members.inspector.id],
    name: 'Ridge',
    voltageKv: 220
  })
})
