import { MINUTE } from '@pli/domain/time'

export function exportFile(name: string, mimeType: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }))
  Object.assign(document.createElement('a'), { download: name, href }).click()
  // Safari reads the address only after the user has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE)

  return Promise.resolve()
}
