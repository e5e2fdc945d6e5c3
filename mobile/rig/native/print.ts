// expo-print: ExpoPrintModule.swift, ExpoPrintToFile.swift and ExpoWKPDFRenderer.swift; PrintModule.kt and
// PrintPDFRenderTask.kt.

import { randomUUID } from 'node:crypto'

import { writeToCache } from '../disk'
import { isIos } from '../phone'
import { native } from '../process'

export const ExpoPrint = {
  Orientation: { landscape: 'landscape', portrait: 'portrait' },
  /** Nothing is drawn, so the "PDF" is its header and then the page. */
  printToFileAsync: native(({ format, html = '' }) => {
    if (isIos && format === 'pdf') throw new Error("Given format 'pdf' is not supported")
    // Neither web view loads the page from the app's folders, so it would leave such a photo blank.
    if (/src="(?!data:)/.test(html)) throw new Error('The page names a file that the web view cannot read.')

    return { numberOfPages: 1, uri: writeToCache(`Print/${randomUUID()}.pdf`, Buffer.from(`%PDF-1.4\n${html}`)) }
  })
}
