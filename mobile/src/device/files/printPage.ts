import { File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'

import { deviceRegion } from '../region'

/** In points. */
const PAPERS = { a4: { height: 842, width: 595 }, letter: { height: 792, width: 612 } }
const LETTER_REGIONS = ['CA', 'MX', 'US']

/** Only iOS reads these. Android follows the page's own `@page` rule. */
const MARGINS = { bottom: 36, left: 36, right: 36, top: 36 }

/** How a page names a photo on this device. The web view that prints it may not read the app's files. */
export async function printableSource(uri: string): Promise<string> {
  return `data:image/jpeg;base64,${await new File(uri).base64()}`
}

/** Makes a PDF of a page and opens the share sheet, which prints, saves or sends it. A browser opens its print dialog. */
export async function printPage(name: string, html: string): Promise<void> {
  const paper = LETTER_REGIONS.includes(deviceRegion() ?? '') ? PAPERS.letter : PAPERS.a4
  const { uri } = await printToFileAsync({ ...paper, html, margins: MARGINS })
  const file = new File(Paths.cache, `${name}.pdf`)
  await new File(uri).move(file, { overwrite: true })
  await shareAsync(file.uri, { dialogTitle: name, mimeType: 'application/pdf' })
}
