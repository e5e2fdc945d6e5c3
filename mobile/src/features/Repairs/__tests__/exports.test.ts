import { DAY } from '@pli/domain/time'
import { loseSignal, openApp, phone, press, startRepairCompany, syncNow } from '@rig'
import { screen } from '@testing-library/react-native'
import Papa from 'papaparse'

const sharedText = () => phone.shared.at(-1).bytes.toString()

async function openExport(server, query = '') {
  await openApp(server, { as: 'tlc', url: `/repairs${query}` })
  await press('More')
  await press('Export')
}

it('exports the rows on screen, in their order and as they read now', async () => {
  const server = startRepairCompany()
  const first = server.report('1', { madeAt: Date.now() - DAY })
  server.report('2')
  await openApp(server, { as: 'tlc', url: '/repairs' })
  server.assign(first)
  server.report('3', { severity: 'critical' })
  await syncNow()
  await press('More')
  await press('Export')
  await press('Export as CSV')

  expect(Papa.parse(sharedText(), { header: true }).data.map(row => [row.Asset, row.Status])).toEqual([
    ['Pole 1', 'Assigned'],
    ['Pole 2', 'Open'],
    ['Pole 3', 'Open']
  ])
})

it('separates columns as the region does, with commas on offer', async () => {
  const server = startRepairCompany()
  server.report('2')
  await openExport(server)
  await press('Export as CSV')
  expect(sharedText()).toContain(';Pole 2;50,003;11;')
  await press('Export as CSV with commas')
  expect(sharedText()).toContain(',Pole 2,50.003,11,')
  await press('Export as GeoJSON')
  expect(JSON.parse(sharedText()).features[0].geometry.coordinates).toEqual([11, 50.003])

  phone.region = 'US'
  await openExport(server)
  await press('Export as CSV')
  expect(sharedText()).toContain(',Pole 2,50.003,11,')
  expect(screen.queryByText('Export as CSV with commas')).toBeNull()
})

it('writes no file for an empty list', async () => {
  await openExport(startRepairCompany())
  for (const name of ['Export as CSV', 'Export as GeoJSON', 'Close-out record']) await press(name)

  expect(screen.getByText('The list is empty, so there is nothing to export.')).toBeOnTheScreen()
  expect(phone.shared).toEqual([])
})

describe('the close-out record', () => {
  async function reportWithPhoto() {
    const server = startRepairCompany()
    const { assetId } = server.get(server.close(server.report('1')))
    await openApp(server, {
      as: 'inspector',
      on: 'the inspector’s',
      url: `/hazard/new?assetType=pole&assetIds=${assetId}`
    })
    await press('Washout', 'radio')
    await press('Major', 'radio')
    await press(/^Take photo/)
    await press('Save hazard')
    await syncNow()
    await openApp(server, { as: 'tlc', on: 'the office’s', url: '/repairs?queue=closed' })

    return server
  }

  it('is shared as a PDF with its photos in it', async () => {
    await openExport(await reportWithPhoto(), '?queue=history')
    await press('Close-out record')

    expect(phone.shared).toMatchObject([
      { mimeType: 'application/pdf', name: expect.stringMatching(/^close-out-.*\.pdf$/) }
    ])
    expect(sharedText()).toContain('2 repairs: 1 repaired (1 on time), 0 withdrawn, 1 not closed.')
    expect(sharedText().match(/src="data:image\/jpeg;base64,\/9j\//g)).toHaveLength(1)
  })

  it('is on a repair’s own screen too', async () => {
    const server = startRepairCompany()
    await openApp(server, { as: 'tlc', url: `/repair/${server.close(server.report('1'))}` })
    await press('Close-out record')

    expect(phone.shared[0].name).toBe('close-out-R-1.pdf')
    expect(sharedText()).toMatch(/Found.*Assigned: Lineman A.*Started.*Done.*Verified/s)
  })

  it('asks before it goes without a photo that is not on the phone', async () => {
    await reportWithPhoto()
    await loseSignal()
    await press(/To assign/, 'tab')
    await press('More')
    await press('Export')
    await press('Close-out record')
    expect(screen.getByText('Go on without 1 photo?')).toBeOnTheScreen()
    await press('Make the record')

    expect(phone.shared[0].name).toBe('close-out-R-2.pdf')
    expect(sharedText()).toContain('Photo not available')
  })
})
