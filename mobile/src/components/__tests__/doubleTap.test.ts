import {
  choiceOf,
  doubleTap,
  openApp,
  phone,
  press,
  seedLine,
  startCompany,
  startRepairCompany,
  syncNow,
  wait
} from '@rig'
import { fireEvent, screen } from '@testing-library/react-native'

const button = name => screen.getAllByRole('button', { name })[0]

async function openForm() {
  const server = startCompany()
  const { poleIds } = seedLine(server)
  await openApp(server, { as: 'inspector', url: `/inspect/pole/${poleIds[0]}` })

  return { poleIds, server }
}

test('a double tap on "Save and next" does not save the next pole’s draft', async () => {
  const { poleIds, server } = await openForm()
  await openApp(server, { as: 'inspector', url: `/inspect/pole/${poleIds[1]}` })
  await press('Rest are OK')
  await openApp(server, { as: 'inspector', url: `/inspect/pole/${poleIds[0]}` })
  await press('Rest are OK')
  await doubleTap(button('Save and next'), () => button('Save and next'))
  await syncNow()

  expect(server.records.all('inspections')).toMatchObject([{ assetName: '1' }])
})

test('a double tap on a row does not rate the form that it opens', async () => {
  const server = startCompany()
  seedLine(server)
  await openApp(server, { as: 'inspector', url: '/inspect' })
  await press(/^Hill/)
  await doubleTap(button(/^Pole 2/), () => choiceOf('Crossarm', 'Critical'))

  expect(choiceOf('Crossarm', 'Critical')).not.toBeChecked()
})

test('a double tap on Start does not start the job that moves under the finger', async () => {
  const server = startRepairCompany()
  const ids = ['1', '2'].map(number => server.assign(server.report(number)))
  await openApp(server, { as: 'lineman', url: '/repairs' })
  await doubleTap(button(/^Start/), () => button(/^Start/))
  await syncNow()

  expect(ids.map(id => server.get(id).status).sort((a, b) => a.localeCompare(b))).toEqual(['assigned', 'in_progress'])
})

test('quick taps on different spots all count', async () => {
  const { server } = await openForm()
  const taps = [
    [() => choiceOf('Structure', 'Minor'), 150, 150],
    [() => choiceOf('Crossarm', 'Minor'), 150, 265],
    [() => button('Rest are OK'), 110, 780],
    [() => button('Save and next'), 170, 780]
  ]
  for (const [find, pageX, pageY] of taps) {
    fireEvent.press(find(), { nativeEvent: { pageX, pageY, timestamp: Date.now() } })
    await wait(100)
  }
  await syncNow()

  expect(server.records.all('findings').filter(finding => finding.rating === 'minor')).toHaveLength(2)
})

test('a zoom button takes both taps', async () => {
  await openApp(startCompany(), { as: 'lineman', url: '/map' })
  fireEvent(screen.getByTestId('map-surface'), 'didFinishLoadingStyle')
  await doubleTap(button('Zoom in'), () => button('Zoom in'))

  expect(phone.map.moves.at(-1).zoom).toBe(2)
})
