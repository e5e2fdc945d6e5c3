import { openApp, press, ratingOfPin, startRepairCompany, typeInto, wait } from '@rig'
import { screen } from '@testing-library/react-native'

test('check 7: a repair is assigned, started, and done only with evidence', async () => {
  const server = startRepairCompany()
  const id = server.report('1')
  await openApp(server, { as: 'tlc', url: '/repairs' })
  await press('Assign')
  await press(/^Lineman A/)
  expect(server.get(id)).toMatchObject({ assigneeId: server.members.lineman.id, status: 'assigned' })

  await openApp(server, { as: 'lineman', on: "the lineman's", url: '/repairs' })
  await press('Start')
  await press('Mark done')
  await typeInto('What was done', '   ')
  await press('Mark done')
  expect(screen.getByText('Add a note or a photo of the repair.')).toBeOnTheScreen()
  expect(server.get(id).status).toBe('in_progress')

  await typeInto('What was done', 'Reset and backfilled')
  await press('Mark done')
  expect(server.get(id)).toMatchObject({ doneNote: 'Reset and backfilled', status: 'done' })
})

test('check 8: verifying a repair closes it and takes the red off its pin', async () => {
  const server = startRepairCompany()
  const id = server.finish(server.report('1', { severity: 'critical' }))
  const { assetId } = server.get(id)
  await openApp(server, { as: 'tlc', url: '/map' })
  expect(ratingOfPin(assetId)).toBe('critical')

  await press(/Repairs/, 'tab')
  await press(/To verify/, 'tab')
  await press('Review')
  // The button ignores a second tap that was meant for the screen before.
  await wait(1000)
  await press('Verify')
  expect(server.get(id).status).toBe('verified')
  await press('Back')
  await press('Map', 'tab')
  expect(ratingOfPin(assetId)).toBe('uninspected')
})
