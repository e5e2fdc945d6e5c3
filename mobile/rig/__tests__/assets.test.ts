import { readFileSync } from 'node:fs'

import {
  featuresOf,
  loseSignal,
  openApp,
  pathOf,
  pdfOf,
  phone,
  press,
  ratingOfPin,
  receive,
  seedLine,
  startCompany,
  takePhone,
  typeInto
} from '@rig'
import { screen } from '@testing-library/react-native'

const MB = 1024 * 1024

async function fillPole(number, lat) {
  await typeInto('Pole number', number)
  await typeInto('Latitude', String(lat))
  await typeInto('Longitude', '11')
}

test('check 3: a 138 kV line with 3 poles shows as 3 pins joined by a path', async () => {
  const server = startCompany()
  await openApp(server, { as: 'tlc', url: '/lines' })
  await press('Add line')
  await typeInto('Name', 'Ridge–Valley')
  await typeInto('Voltage (kV)', '138')
  await press('Save line')
  await press('Add pole')
  const lats = [50, 50.002, 50.004]
  for (const [index, lat] of lats.entries()) {
    await fillPole(String(index + 1), lat)
    await press(index < 2 ? 'Save and next' : 'Save pole')
  }
  await press('Back')
  await press('Map', 'tab')

  const poles = server.records.all('poles')
  expect(server.records.all('lines')).toMatchObject([{ name: 'Ridge–Valley', voltageKv: 138 }])
  expect(poles.map(pole => ratingOfPin(pole.id))).toEqual(['uninspected', 'uninspected', 'uninspected'])
  expect(featuresOf('paths')).toMatchObject([{ geometry: { coordinates: lats.map(lat => [11, lat]) } }])
})

test('check 4: a second pole numbered 2 is rejected with a message', async () => {
  const server = startCompany()
  await openApp(server, { as: 'tlc', url: `/line/${seedLine(server, 2).lineId}` })
  await press('Add pole')
  await fillPole(' 2 ', 50.004)
  await press('Save pole')

  expect(screen.getByText('This line already has a pole numbered 2.')).toBeOnTheScreen()
  expect(server.records.all('poles').map(pole => pole.number)).toEqual(['1', '2'])
})

test('check 9: directions show a route with distance and ETA, and the straight line offline', async () => {
  const server = startCompany({ DIRECTIONS: 'stand-in' })
  const url = `/asset/pole/${seedLine(server).poleIds[0]}`
  phone.permission = 'whenInUse'
  await openApp(server, { as: 'lineman', url })
  await receive({ lat: 50.1, lon: 11 })
  await press('Directions')
  expect(screen.getByText('4 min · 2.4 km')).toBeOnTheScreen()
  expect(screen.getByText(/^ETA \w+ \d\d:\d\d$/)).toBeOnTheScreen()

  await loseSignal()
  await openApp(server, { url })
  await press('Directions')
  expect(screen.getByText('Directions unavailable offline')).toBeOnTheScreen()
  expect(screen.getByText('11 km S')).toBeOnTheScreen()
})

test('check 10: a 2 MB PDF is attached, opened, and opened again offline; 30 MB is rejected', async () => {
  const server = startCompany()
  const url = `/line/${seedLine(server).lineId}`
  const bytes = pdfOf(2 * MB)
  await openApp(server, { as: 'tlc', url })
  await press(/Documents/, 'tab')
  phone.nextDocument = { bytes: pdfOf(30 * MB), mimeType: 'application/pdf', name: 'Survey.pdf' }
  await press('Attach a document')
  expect(screen.getByText('This file is over the limit of 25 MB.')).toBeOnTheScreen()
  phone.nextDocument = { bytes, mimeType: 'application/pdf', name: 'Profile.pdf' }
  await press('Attach a document')
  expect(server.records.all('documents')).toMatchObject([{ isUploaded: true, title: 'Profile' }])

  await takePhone("the inspector's")
  for (const hasSignal of [true, false]) {
    phone.link.hasSignal = hasSignal
    await openApp(server, { as: 'inspector', url })
    await press(/Documents/, 'tab')
    await press(/^Profile/)
    expect(readFileSync(pathOf(screen.UNSAFE_getByType('Pdf').props.source.uri)).equals(bytes)).toBe(true)
  }
})
