import { randomBytes } from 'node:crypto'
import { readFile } from 'node:fs/promises'

import { PDFDocument } from 'pdf-lib'

import { allowError, expect, test } from './support/fixtures'
import { addLine, serverRecords } from './support/records'
import { button, field, shown, syncNow } from './support/screen'

const MB = 1024 * 1024

async function drawing() {
  const pdf = await PDFDocument.create()
  pdf.addPage().drawText('Sag and tension chart')
  await pdf.attach(randomBytes(2 * MB), 'survey.bin')

  return Buffer.from(await pdf.save())
}

const openDocuments = page => page.getByRole('tab', { name: 'Documents' }).click()

async function attach(page, name, buffer) {
  const choosing = page.waitForEvent('filechooser')
  await button(page, 'Attach a document').click()
  await (await choosing).setFiles({ buffer, mimeType: 'application/pdf', name })
}

/** What the preview shows, and what the system viewer is handed, are both the very file. */
async function expectOpened(page, bytes) {
  await expect(shown(page, 'PDF · 2 MB · available offline')).toBeVisible()
  const previewed = await page.locator('iframe').evaluate(async frame => {
    const { size, type } = await (await fetch(frame.src)).blob()

    return { size, type }
  })
  expect(previewed).toEqual({ size: bytes.length, type: 'application/pdf' })

  const handing = page.waitForEvent('download')
  await button(page, 'Open in system viewer').click()
  const handed = await handing
  expect(handed.suggestedFilename()).toBe('Sag chart.pdf')
  expect((await readFile(await handed.path())).equals(bytes)).toBe(true)
}

test('check 10: a 2 MB PDF is attached, opened, and opened again offline; 30 MB is rejected', async ({
  openApp,
  server
}) => {
  const tlc = await server.createCompany()
  const inspector = await server.join(tlc, 'inspector', 'Inspector A')
  const path = `/line/${(await addLine(tlc, 'Ridge–Valley')).lineId}`
  const bytes = await drawing()
  const office = await openApp(tlc, { path })
  await openDocuments(office)

  await attach(office, 'Whole survey.pdf', Buffer.concat([bytes, Buffer.alloc(28 * MB)]))
  await expect(shown(office, 'This file is over the limit of 25 MB.')).toBeVisible()

  await office.context().setOffline(true)
  await attach(office, 'Sag chart.pdf', bytes)
  await expect(shown(office, 'Upload pending')).toBeVisible()
  await office.context().setOffline(false)
  await expect.poll(() => serverRecords(tlc, 'documents')).toMatchObject([{ isUploaded: true, title: 'Sag chart' }])

  const truck = await openApp(inspector, { path })
  await openDocuments(truck)
  await button(truck, /^Sag chart/).waitFor()
  await expect(button(truck, 'Attach a document')).toHaveCount(0)
  await button(truck, /^Sag chart/).click()
  await expectOpened(truck, bytes)

  await truck.evaluate(() => navigator.serviceWorker.ready)
  await truck.context().setOffline(true)
  await truck.goto(path)
  await openDocuments(truck)
  await button(truck, /^Sag chart/).click()
  await expectOpened(truck, bytes)
  await truck.context().setOffline(false)

  await button(office, /^Sag chart/).click()
  await button(office, 'Edit document').click()
  await field(office, 'Title').fill('Sag chart, revision B')
  await button(office, 'Save').click()
  await expect.poll(() => serverRecords(tlc, 'documents')).toMatchObject([{ title: 'Sag chart, revision B' }])
  await button(office, 'Edit document').click()
  await button(office, 'Delete').click()
  await button(office, 'Delete document').click()
  await expect(shown(office, /^No documents yet/)).toBeVisible()
  await expect.poll(() => serverRecords(tlc, 'documents')).toMatchObject([{ deletedAt: expect.any(Number) }])
  await syncNow(truck)
  await expect(shown(truck, 'This document is not here')).toBeVisible()
})

test('a file that is no PDF says so after one try, and leaves nothing behind when deleted or given up', async ({
  openApp,
  server
}) => {
  const tlc = await server.createCompany()
  const page = await openApp(tlc, { path: `/line/${(await addLine(tlc, 'Ridge')).lineId}` })
  allowError(page, /status of 415.*\/documents/)
  const uploads = []
  page.on('request', request => request.url().includes('/documents?') && uploads.push(request))
  await openDocuments(page)
  for (const title of ['Plan', 'Profile']) {
    await attach(page, `${title}.pdf`, Buffer.from('<html>Sign in to download</html>'))
    await expect(button(page, new RegExp(`^${title}`))).toContainText(
      'the server refused this file. This file is not a PDF or an image.'
    )
  }
  expect(uploads).toHaveLength(2)

  await button(page, /^Plan/).click()
  await button(page, 'Edit document').click()
  await button(page, 'Delete').click()
  await button(page, 'Delete document').click()
  await button(page, '1 file could not be sent.').click()
  await button(page, 'Give up').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Give up file' }).click()

  await expect(shown(page, 'Everything is sent')).toBeVisible()
  const deleted = { deletedAt: expect.any(Number) }
  await expect.poll(() => serverRecords(tlc, 'documents')).toMatchObject([deleted, deleted])
})
