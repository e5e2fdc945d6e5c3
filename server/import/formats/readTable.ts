import { Refusal } from '@pli/domain/errors'
import chardet from 'chardet'
import { fileTypeFromBuffer } from 'file-type'
import iconv from 'iconv-lite'

import { refuseFile, type Table } from '../table'
import { readCsv } from './readCsv'
import { readGeoJson, readKml } from './readFeatures'
import { readWorkbook } from './readWorkbook'

const ZIP_SIGNATURE = 'PK\x03\x04'

function readText(text: string): Table {
  const start = text.trimStart()
  if (start === '') refuseFile('This file is empty.')
  if (start.startsWith('<')) return readKml(start)

  return /^(\{|\[\s*\{|\/[/*])/.test(start) ? readGeoJson(start) : readCsv(text)
}

/** Goes by the content, since phones and mail programs rename files. */
export async function readTable(bytes: Buffer, sheet: string | undefined): Promise<Table> {
  if (bytes.toString('latin1', 0, 4) === ZIP_SIGNATURE) return readWorkbook(bytes, sheet)
  const encoding = chardet.detect(bytes) ?? 'UTF-8'
  const text = iconv.decode(bytes, encoding)
  // oxlint-disable-next-line no-control-regex
  if (/[\x01-\x08]/.test(text)) {
    const kind = (await fileTypeFromBuffer(bytes))?.ext
    const what = kind === 'cfb' ? 'an old or password-protected Excel file' : `${kind ?? 'binary'} data`
    throw new Refusal('unsupported_type', { message: `This is ${what}. Save it as CSV, XLSX, GeoJSON or KML.` })
  }
  const table = readText(text)
  if (!/^(UTF|ASCII)/.test(encoding)) {
    table.notes.push(`The text was read as ${encoding}. If a name looks wrong, save the file as UTF-8.`)
  }

  return table
}
