import { newId, openApp, startRepairCompany } from '@rig'
import { chooseDevice, layOut } from '@rig/layout'
import { screen } from '@testing-library/react-native'

test.each([1, 3])('with %d found, the first photo and the blank beside it are 4 by 3', async count => {
  const server = startRepairCompany()
  const photos = Array.from({ length: count }, () => ({ id: newId(), place: null, takenAt: null }))
  chooseDevice('smallPhone')
  await openApp(server, { as: 'tlc', url: `/repair/${server.report('1', { photos })}` })
  const layout = await layOut()
  const photo = layout.frameOf(screen.getByRole('button', { name: /^Found photo 1/ }))
  const words = layout.frameOf(screen.getByText('Not done yet'))

  expect(photo.width).toBe(158)
  expect(photo.height).toBeCloseTo(118.5, 0)
  expect(words.y + words.height / 2).toBeCloseTo(photo.y + photo.height / 2, 0)
})
