import { expect, type Locator, type Page } from '@playwright/test'
import { poleRef } from '@pli/domain/assets/assetRef'
import { moveOn } from '@pli/domain/repairs/moves'
import sharp from 'sharp'

import { newId } from '../../../server/database/newId'
import { addLine, issue, serverRecords } from './records'

/** A company whose one line has a repair on each of `count` poles. The first is critical. */
export async function companyWithRepairs(server, count: number) {
  const tlc = await server.createCompany()
  const inspector = await server.join(tlc, 'inspector', 'Inspector A')
  const lineman = await server.join(tlc, 'lineman', 'Lineman A')
  const poles = Array.from({ length: count }, (_, at) => ({
    number: `${at + 1}`,
    place: { lat: 40 + at / 300, lon: -77 }
  }))
  const { poleIds } = await addLine(tlc, 'Ridge–Valley', poles)
  const stored = await serverRecords(tlc, 'poles')
  await inspector.sync(
    poleIds.map((id, at) => ({
      id: newId(),
      type: 'reportHazard',
      input: {
        assets: [
          poleRef(
            stored.find(pole => pole.id === id),
            'Ridge–Valley'
          )
        ],
        description: at === 0 ? '=Split at the bolt' : 'Leaning',
        photos: [],
        severity: at === 0 ? 'critical' : 'major',
        type: 'washout'
      }
    }))
  )
  const repairs = async () => (await serverRecords(tlc, 'repairs')).sort((a, b) => a.number - b.number)
  const assignAll = async (to = lineman) =>
    issue(tlc, 'assignRepairs', { assigneeId: to.id, moves: (await repairs()).map(moveOn) })

  async function finishAll() {
    await assignAll()
    for (const repair of await repairs()) {
      await issue(lineman, 'startRepair', moveOn(repair))
      await issue(lineman, 'completeRepair', { ...moveOn(repair), note: `Reset pole ${repair.assetName}`, photos: [] })
    }
  }

  const expectStatuses = (statuses: string[]) =>
    expect.poll(async () => (await repairs()).map(repair => repair.status)).toEqual(statuses)

  return { assignAll, expectStatuses, finishAll, inspector, lineman, poleIds, repairs, tlc }
}

export function rows(page: Page) {
  return page.getByTestId('repair-row').filter({ visible: true })
}

export function rowOf(page: Page, pole: number) {
  return rows(page).filter({ hasText: `Pole ${pole} ·` })
}

/** Presses a button that opens the camera, and takes a picture. */
export async function takePhoto(page: Page, opener: Locator) {
  const buffer = await sharp({ create: { background: '#578', channels: 3, height: 300, width: 400 } })
    .jpeg()
    .toBuffer()
  const chooser = page.waitForEvent('filechooser')
  await opener.click()
  await (await chooser).setFiles({ buffer, mimeType: 'image/jpeg', name: 'repaired.jpg' })
}

/** Counts the presses that really reach the page. The returned function gives those since its last call. */
export async function countTaps(page: Page) {
  await page.evaluate(() => {
    globalThis.taps = 0
    addEventListener('pointerdown', () => globalThis.taps++, true)
  })

  return () => page.evaluate(() => [globalThis.taps, (globalThis.taps = 0)][0])
}
