import AxeBuilder from '@axe-core/playwright'
import type { Page } from '@playwright/test'

import { expect, test } from './support/fixtures'
import { serverRecords } from './support/records'
import { companyWithRepairs, takePhoto } from './support/repairs'
import { button, field, shown, syncNow } from './support/screen'

/** One repair, a second lineman, and the address at which each device opens it. */
async function oneJob(server) {
  const company = await companyWithRepairs(server, 1)
  const other = await server.join(company.tlc, 'lineman', 'Lineman B')
  const [{ id }] = await company.repairs()

  return { ...company, job: { path: `/repair/${id}` }, other }
}

async function finishWithPhoto(page: Page, note: string) {
  await button(page, 'Start').click()
  await button(page, 'Mark done').click()
  await field(page, 'What was done').fill(note)
  await takePhoto(page, button(page, 'Take photo'))
  await expect(button(page, /^Repaired photo 1/)).toBeVisible()
  await button(page, 'Mark done').click()
  await expect(page.getByRole('img', { name: 'Status: Done' })).toBeVisible()
}

/** Syncs each device until it shows this status and all of these texts. */
async function expectAgreement(pages: Page[], status: string, texts: (RegExp | string)[]) {
  for (const page of pages) {
    await expect(async () => {
      await syncNow(page)
      await expect(page.getByRole('img', { name: `Status: ${status}` })).toBeVisible({ timeout: 1000 })
      for (const text of texts) await expect(shown(page, text)).toBeVisible({ timeout: 1000 })
    }).toPass()
  }
}

function expectUploads(user, count: number) {
  return expect
    .poll(async () => (await serverRecords(user, 'photos')).map(photo => photo.isUploaded))
    .toEqual(Array(count).fill(true))
}

test('finished offline while reassigned: the reassignment stands until the coordinator accepts the work', async ({
  openApp,
  server
}) => {
  const { assignAll, expectStatuses, job, lineman, other, repairs, tlc } = await oneJob(server)
  await assignAll()
  const [office, truck] = [await openApp(tlc, job), await openApp(lineman, job)]
  await expect(shown(truck, /^Assigned to Lineman A/)).toBeVisible()
  await truck.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated')
  await truck.context().setOffline(true)
  await finishWithPhoto(truck, 'Done with no signal')
  await button(office, 'Reassign').click()
  await button(office, /^Lineman B/).click()
  await expect.poll(async () => (await repairs())[0].assigneeId).toBe(other.id)

  await truck.context().setOffline(false)
  const devices = [truck, office, await openApp(other, job)]
  await expectAgreement(devices, 'Assigned', [/^Lineman B$/, 'Done with no signal', 'an assignment that had ended'])
  await expectUploads(tlc, 1)
  await expect(button(office, /^Timeline photo 1/)).toBeVisible()
  await expectStatuses(['assigned'])

  await button(office, 'Accept the work').click()
  await button(office, 'Accept as done').click()
  await expectAgreement(devices, 'Done', [/^Work of Lineman A accepted/])
  expect((await repairs())[0].doneBy).toBe(lineman.id)
})

test('two coordinators assigning at once: the later choice wins everywhere', async ({ openApp, server }) => {
  const { job, other, repairs, tlc } = await oneJob(server)
  const desks = [await openApp(tlc, job), await openApp(await server.join(tlc, 'tlc', 'Coordinator B'), job)]
  for (const [at, name] of [/^Lineman A/, /^Lineman B/].entries()) {
    await button(desks[at], 'Assign').click()
    await desks[at].context().setOffline(true)
    await button(desks[at], name).click()
    await expect(button(desks[at], 'Reassign')).toBeVisible()
  }

  // The later choice arrives first.
  await desks[1].context().setOffline(false)
  await expect.poll(async () => (await repairs())[0].assigneeId).toBe(other.id)
  await desks[0].context().setOffline(false)
  await expectAgreement(desks, 'Assigned', [/^Lineman B$/, /^Assigned to Lineman A/, 'did not change it'])
  expect((await repairs())[0].assigneeId).toBe(other.id)
  await expect(button(desks[0], /^Your assignment came too late.*assigned to Lineman B/)).toBeVisible()
})

test('sent back and redone: both attempts stay on the timeline', async ({ openApp, server }) => {
  const { assignAll, job, lineman, tlc } = await oneJob(server)
  await assignAll()
  const [office, truck] = [await openApp(tlc, job), await openApp(lineman, job)]
  await finishWithPhoto(truck, 'First attempt')
  await expectAgreement([office], 'Done', ['First attempt'])
  await button(office, 'Send back').click()
  await field(office, 'What is still wrong').fill('The photo shows the old arm')
  await button(office, 'Send back').click()

  await expectAgreement([truck], 'Assigned', ['Sent back: The photo shows the old arm'])
  await finishWithPhoto(truck, 'Second attempt')
  await expectAgreement([office], 'Done', ['Second attempt'])
  await button(office, 'Verify').click()
  await expectAgreement([office, truck], 'Verified', ['First attempt', 'The photo shows the old arm', 'Second attempt'])
  await expectUploads(tlc, 2)
  await expect(button(office, /^Timeline photo 1/)).toBeVisible()
})

test('assignee removed: the repair reopens and keeps what they had sent', async ({ openApp, server }) => {
  const { assignAll, job, lineman, other, tlc } = await oneJob(server)
  await assignAll()
  const [office, truck] = [await openApp(tlc, job), await openApp(lineman, job)]
  await button(truck, 'Start').click()
  await field(truck, 'Add a comment').fill('Gate code is with the farmer')
  await button(truck, 'Post comment').click()
  await takePhoto(truck, button(truck, 'Add a photo'))
  await expectUploads(tlc, 1)
  await truck.context().setOffline(true)

  await tlc.call('DELETE', `/members/${lineman.id}`)
  await expectAgreement([office, await openApp(other, job)], 'Open', ['Gate code is with', 'Taken from Lineman A'])
  await expect(button(office, /^Timeline photo 1/)).toBeVisible()
})

test('each sheet that acts on a repair passes axe at 320 px', async ({ openApp, server }) => {
  const tlc = await server.enterSample('tlc')
  const repairs = await serverRecords(tlc, 'repairs')
  const hasCause = cause => repair => repair.flags?.[0].cause === cause
  const isRepeat = repair => repair.assetName === '9' && repair.item === 'crossarm'
  const office = await openApp(tlc, { viewport: { height: 640, width: 320 } })

  async function expectAccessible() {
    const { violations } = await new AxeBuilder({ page: office }).analyze()
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')
    expect.soft(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([])
  }

  for (const [isWanted, openers] of [
    [repair => repair.holdReason === 'outage', ['End the hold', 'Put on hold', /^Due date/, 'Add an access note']],
    [hasCause('late_work'), ['Accept the work']],
    [hasCause('more_damage'), ['Regrade']],
    [isRepeat, ['Compare and merge', 'Withdraw']]
  ] as const) {
    await office.goto(`/repair/${repairs.find(isWanted).id}`)
    await expect(button(office, openers[0])).toBeVisible()
    await expectAccessible()
    for (const opener of openers) {
      await button(office, opener).click()
      await expect(button(office, 'Close')).toBeInViewport()
      if (opener === 'Withdraw') await office.getByRole('radio', { name: 'Duplicate' }).click()
      await expectAccessible()
      await button(office, 'Close').click()
    }
  }
})
