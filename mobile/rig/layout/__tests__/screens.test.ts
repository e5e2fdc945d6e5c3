import {
  happen,
  inApp,
  lowerKeyboard,
  openApp,
  phone,
  press,
  rate,
  startCompany,
  startRepairCompany,
  typeInto,
  wait
} from '@rig'
import { chooseDevice, focusField, layOut } from '@rig/layout'
import { screen } from '@testing-library/react-native'

const NUMBERS = ['1', '2', '3', '4', '5', '6', '7', '8']
const button = name => screen.getAllByRole('button', { name }).at(-1)

function startBusyCompany() {
  const server = startRepairCompany(NUMBERS)
  const [assigned, done, ...open] = NUMBERS.map(number =>
    server.report(number, { description: 'Washed out on the east side' })
  )
  server.assign(assigned)
  server.finish(done)

  return { assigned, done, open, poleId: server.get(done).assetId, server }
}

async function go(url) {
  await lowerKeyboard()
  await happen(() => require('expo-router').router.push(url))
  await wait()
}

/** Each check names its screen, so that a failure says where to look. */
async function expectFit(place, mainButton) {
  const layout = await layOut()
  const isMainInView = !mainButton || layout.isInView(button(mainButton))

  expect({ isMainInView, place, small: layout.smallTargets(), spills: layout.spills() }).toEqual({
    isMainInView: true,
    place,
    small: [],
    spills: []
  })

  return layout
}

async function expectTyping(label, mainButton) {
  await focusField(label)
  const layout = await expectFit(label, mainButton)

  expect({ [label]: layout.isInView(screen.getByLabelText(label)) }).toEqual({ [label]: true })
  if (mainButton) expect(layout.takesFirstTap(button(mainButton))).toBe(true)

  return layout
}

/** Rows grow with the text, so fewer are asked for when it is large. */
async function expectResults(label, rowsOfPlainText) {
  const fewestRows = rowsOfPlainText / phone.window.fontScale
  const layout = await expectTyping(label)

  expect({ label, rows: Math.min(layout.rowsInView(), fewestRows) }).toEqual({ label, rows: fewestRows })

  return layout
}

describe.each([
  ['smallPhone', 1],
  ['smallPhone', 1.3],
  ['tablet', 1],
  ['tabletOnItsSide', 1]
])('on a %s with text at %d', (device, fontScale) => {
  beforeEach(() => chooseDevice(device, { fontScale }))

  test('signing up keeps each field and its buttons above the keyboard', async () => {
    await openApp(startCompany())
    await expectFit('welcome', 'Sign up')
    await press('Sign up')
    for (const label of ['Full name', 'Email', 'Phone number']) await expectTyping(label, 'Send me a code')
    await press(/^Country/)
    await expectResults('Search countries', 2)
  })

  test("an inspector's screens fit, with and without the keyboard", async () => {
    const { poleId, server } = startBusyCompany()
    await openApp(server, { as: 'inspector', url: '/map' })
    await expectFit('map')
    await press('Inspect', 'tab')
    await expectFit('inspect')
    await typeInto('Search assets', 'Nord')
    await expectResults('Search assets', 2)

    await go(`/asset/pole/${poleId}`)
    await expectFit('pole', 'Inspect')
    await go(`/inspect/pole/${poleId}`)
    await rate('Hardware', 'Critical')
    await expectFit('checklist', 'Save and next')
    await expectTyping('Hardware note', 'Save and next')
    await go(`/hazard/new?assetType=pole&assetIds=${poleId}`)
    await expectFit('hazard', 'Save hazard')
    await expectTyping('Description', 'Save hazard')
  })

  test("a lineman's screens fit, with and without the keyboard", async () => {
    const { assigned, server } = startBusyCompany()
    await openApp(server, { as: 'lineman', url: '/repairs' })
    await expectFit('my jobs', 'Start')
    await go(`/repair/${assigned}`)
    await expectFit('repair', 'Start')
    await expectTyping('Add a comment', 'Start')
    await typeInto('Add a comment', 'Needs the long ladder')
    await expectTyping('Add a comment', 'Post comment')
    await press('Start')
    await go(`/repair/${assigned}/done`)
    await expectFit('finish', 'Mark done')
    const typing = await expectTyping('What was done', 'Mark done')
    const { y: footerTop } = typing.frameOf(button('Mark done'))

    await happen(() => inApp('@components/Overlays/overlays').showToast('This device is full.', 'danger'))
    const layout = await layOut()
    const toast = screen.getByText('This device is full.')
    expect(layout.isInView(toast)).toBe(true)
    expect(layout.frameOf(toast).y + layout.frameOf(toast).height).toBeLessThan(footerTop)
    await go(`/directions?repairId=${assigned}`)
    await expectFit('directions')
  })

  test("a coordinator's screens fit, with and without the keyboard", async () => {
    const { done, server } = startBusyCompany()
    for (const number of NUMBERS) server.addMember('lineman', { name: `Lineman ${number}` })
    await openApp(server, { as: 'tlc', url: '/repairs' })
    expect((await expectFit('repairs', /^Assign all/)).rowsInView()).toBeGreaterThan(1)
    await press(/^Assign all/)
    const picking = await expectTyping('Search by name or crew')
    expect(picking.isInView(screen.getByText('Contractor A'))).toBe(true)
    await press('Close')
    await lowerKeyboard()
    await press(/^Filter and sort/)
    await press(/^Major/, 'checkbox')
    await expectFit('filters', /^Show \d/)
    await press('Close')
    await press('Search')
    await expectResults('Search repairs', 1.9)

    await go(`/repair/${done}`)
    await expectFit('review', 'Verify')
    await press('Send back')
    await expectTyping('What is still wrong', 'Send back')
    await press('Close')
    await go('/team')
    await expectResults('Search members', 2)
    await go(`/line/${server.lineId}`)
    await expectFit('line')
    await go(`/pole/new?lineId=${server.lineId}`)
    await expectTyping('Address (optional)', 'Save pole')
    await go('/lines')
    await expectFit('lines', 'Add line')
    await expectResults('Search lines', 1)
    await go('/profile')
    await expectFit('profile')
    await press('Edit your details')
    await expectTyping('Phone number', 'Save')
  })
})

test('the less used screens and a question fit a small phone', async () => {
  const { poleId, server } = startBusyCompany()
  const hazardId = server.records.all('hazards')[0].id
  chooseDevice('smallPhone')
  await openApp(server, { as: 'tlc', url: `/asset/pole/${poleId}` })
  const records = [`/hazard/${hazardId}`, `/team/${server.members.lineman.id}`]
  for (const url of [...records, '/import-assets', '/location', '/location/consent', '/sync-status', '/profile']) {
    await go(url)
    await expectFit(url)
  }
  await press('Delete account')
  await expectFit('question', 'Delete account')
})
