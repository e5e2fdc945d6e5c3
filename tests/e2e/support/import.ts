import type { Page } from '@playwright/test'

import { button } from './screen'

/** Answers the import screen's file picker with a path, or with a CSV's content. */
export async function chooseImport(page: Page, file: { csv: string | Buffer } | { path: string }) {
  const chooser = page.waitForEvent('filechooser')
  await button(page, /^(Choose|Change) file$/).click()
  await (
    await chooser
  ).setFiles('path' in file ? file.path : { buffer: Buffer.from(file.csv), mimeType: 'text/csv', name: 'towers.csv' })
}
