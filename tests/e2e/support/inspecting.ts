import { expect, type Page } from '@playwright/test'

import { button } from './screen'

export function rate(page: Page, group: string, choice: string) {
  return page.getByRole('radiogroup', { name: group }).getByRole('radio', { name: choice }).click()
}

export async function choosePhotos(page: Page, item: string, files) {
  const chooser = page.waitForEvent('filechooser')
  await button(page, `Choose photos: ${item}`).click()
  await (await chooser).setFiles(files)
  await expect(page.getByLabel('Adding photos')).toBeHidden()
}

export async function saveWithRestOk(page: Page) {
  await button(page, 'Rest are OK').click()
  await button(page, /^Save/).click()
}
