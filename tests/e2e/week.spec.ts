import { readFile } from 'node:fs/promises'

import { moveOn } from '@pli/domain/repairs/moves'
import { DAY } from '@pli/domain/time'
import sharp from 'sharp'

import { newId } from '../../server/database/newId'
import {
  expectedEnd,
  inspectionOf,
  nameRepairs,
  OUTAGES,
  planStorm,
  readCsv,
  readGeoJson,
  readRecord,
  STORM
} from '../storm'
import { DESK, expect, test } from './support/fixtures'
import { serverRecords } from './support/records'
import { countTaps, rows, takePhoto } from './support/repairs'
import { button, field, shown, syncNow } from './support/screen'

async function issueAll(user, commands) {
  const { results } = await user.sync(commands)
  expect(results).toMatchObject(commands.map(() => ({ outcome: 'applied' })))
}

async function uploadPhoto(user, id) {
  const picture = sharp({ create: { background: '#875', channels: 3, height: 30, width: 40 } })
  const form = new FormData()
  form.set('file', new Blob([await picture.jpeg().toBuffer()]), 'found.jpg')
  await user.call('POST', `/photos?id=${id}`, form)
}

/** Leaves one repair in the list, and gives its row. */
async function findRow(page, { name, pole }) {
  await field(page, 'Search repairs').fill(name)
  await expect(rows(page)).toHaveText([new RegExp(`Pole ${pole.number} ·`)])

  return rows(page)
}

async function openList(page) {
  await expect(shown(page, 'Everything is sent.')).toBeVisible()
  await button(page, 'Search').click()
}

async function downloaded(page, name) {
  const download = page.waitForEvent('download')
  await button(page, name).click()

  return readFile(await (await download).path(), 'utf8')
}

test('a storm’s 40 findings are merged, regraded, held, released, done offline, verified and accounted for', async ({
  openApp,
  startServer
}) => {
  const server = await startServer()
  const tlc = await server.enterSample('tlc')
  const [inspector, ...leads] = await Promise.all(
    ['inspector', 'lineman', 'contractor'].map(role => server.enterSample(role))
  )
  const storm = planStorm(await serverRecords(tlc, 'lines'), await serverRecords(tlc, 'poles'))
  const { defects, findings, regraded, repeats } = storm
  const madeAt = Date.now() - 4 * DAY
  repeats[0].photoId = newId()
  await issueAll(
    inspector,
    findings.map(finding => ({ input: inspectionOf(finding, madeAt), madeAt, type: 'submitInspection' }))
  )
  await uploadPhoto(inspector, repeats[0].photoId)
  nameRepairs(storm, await serverRecords(tlc, 'repairs'))

  async function stored(chosen) {
    const repairs = await serverRecords(tlc, 'repairs')

    return chosen.map(({ id }) => repairs.find(repair => repair.id === id))
  }

  const expectStored = (chosen, fieldsOf) => expect.poll(() => stored(chosen)).toMatchObject(chosen.map(fieldsOf))
  const desk = await openApp(tlc, { ...DESK, path: '/repairs', server })
  const pane = desk.getByRole('region', { name: 'Repair' })
  await openList(desk)
  const taps = await countTaps(desk)

  await test.step('merge and regrade', async () => {
    for (const repeat of repeats) {
      const row = await findRow(desk, repeat)
      await expect(row).toContainText('Likely a repeat')
      await taps()
      await row.getByRole('button', { name: /^Pole/ }).click()
      await expect(pane).toContainText(repeat.note)
      await button(desk, 'Compare and merge').click()
      await button(desk, `Keep ${repeat.original.name}`).click()
      await expect(desk.getByRole('dialog')).toBeHidden()
      expect(await taps(), 'taps to merge').toBe(3)
    }
    await expectStored(repeats, ({ original }) => ({ duplicateOfId: original.id }))

    await (await findRow(desk, regraded)).getByRole('button', { name: /^Pole/ }).click()
    await expect(pane).toContainText(regraded.note)
    await pane.getByRole('button', { name: /^Severity/ }).click()
    await field(desk, 'Why it changes').fill('It hangs over the road')
    await button(desk, 'Regrade to critical').click()
    await expectStored([regraded], () => ({ severity: 'critical' }))
  })

  await test.step('hold, and release each outage to a crew', async () => {
    await field(desk, 'Search repairs').fill(STORM)
    await button(desk, `Hold: ${defects.length} repairs`).click()
    await desk.getByRole('radio', { name: 'Outage' }).click()
    await field(desk, 'Note (optional)').fill('Switching order 12')
    await button(desk, 'Put on hold').click()
    await expectStored(findings, ({ original }) => ({ holdReason: original ? null : 'outage' }))

    for (const { count, crew, lead, line } of OUTAGES) {
      await taps()
      await button(desk, 'More').click()
      await button(desk, new RegExp(`^Outage · ${line}`)).click()
      await button(desk, `Release and assign ${count}`).click()
      await button(desk, `With crew: ${crew}, led by ${lead}`).click()
      const jobs = defects.filter(defect => defect.line === line)
      await expectStored(jobs, () => ({ crew, holds: null, status: 'assigned' }))
      expect(await taps(), 'taps to release and assign').toBe(4)
    }
  })

  await test.step('each crew works with no signal', async () => {
    for (const [at, { line, lead: doneBy }] of OUTAGES.entries()) {
      const [job, ...others] = defects.filter(defect => defect.line === line)
      const truck = await openApp(leads[at], { path: '/repairs', server })
      await openList(truck)
      const row = await findRow(truck, job)
      await truck.context().setOffline(true)
      await row.getByRole('button', { name: 'Start' }).click()
      await button(truck, 'Mark done').click()
      await takePhoto(truck, button(truck, 'Take photo'))
      await expect(button(truck, /^Repaired photo 1/)).toBeVisible()
      await button(truck, 'Mark done').click()
      await expect(row).toContainText('Done')
      expect(await stored([job])).toMatchObject([{ status: 'assigned' }])

      await truck.context().setOffline(false)
      await expectStored([job], () => ({ status: 'done' }))
      const [{ donePhotoIds }] = await stored([job])
      await expect.poll(async () => (await tlc.send('GET', `/photos/${donePhotoIds[0]}`)).status).toBe(200)
      await truck.close()
      await leads[at].sync()
      await issueAll(
        leads[at],
        (await stored(others)).flatMap(repair => [
          { input: moveOn(repair), type: 'startRepair' },
          { input: { ...moveOn(repair), note: 'Replaced', photos: [] }, type: 'completeRepair' }
        ])
      )
      job.photos = 1
      for (const each of [job, ...others]) each.doneBy = doneBy
    }
  })

  await test.step('verify', async () => {
    await desk.goto(`/repairs?queue=verify&q=${STORM}`)
    await expect(desk.getByRole('tab', { name: 'To verify' })).toContainText(`${defects.length}`)
    await (await findRow(desk, defects[0])).getByRole('button', { name: /^Pole/ }).click()
    await button(desk, 'Verify').click()
    await expectStored([defects[0]], () => ({ status: 'verified' }))
    await issueAll(
      tlc,
      (await stored(defects.slice(1))).map(repair => ({ input: moveOn(repair), type: 'verifyRepair' }))
    )
    await field(desk, 'Search repairs').fill(STORM)
    await syncNow(desk)
    await button(desk, 'More').click()
    await button(desk, new RegExp(`^Closed.*${findings.length}$`)).click()
  })

  await test.step('the exports and the record agree with the plan', async () => {
    const expected = expectedEnd(storm, { isRegradedLate: false })
    await button(desk, 'Export').click()
    expect(readCsv(await downloaded(desk, /^Export as CSV/))).toMatchObject(expected.rows)
    expect(readGeoJson(await downloaded(desk, /^Export as GeoJSON/))).toMatchObject(expected.rows)
    await button(desk, /^Close-out record/).click()
    const record = desk.frameLocator('iframe').locator('body')
    await expect(record).toContainText(expected.summary)
    const sheets = readRecord(await record.innerHTML())
    expect(sheets).toMatchObject(expected.sheets)
    expect(sheets.find(sheet => sheet.Repair === regraded.name).text).toMatch(
      /hangs over the road.*Switching order 12.*Crew 1.*Started.*Done.*Verified/s
    )
  })
})
