import { isAscii } from 'node:buffer'

import { Refusal } from '@pli/domain/api/errors'
import type { ImportChoices } from '@pli/domain/api/imports'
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
  if (start.startsWith('```')) refuseFile('This file starts with ```, from a chat or a web page. Remove those lines.')
  if (start.startsWith('<')) return readKml(start)

  return /^(\{|\[\s*\{|\/[/*])/.test(start) ? readGeoJson(start) : readCsv(text)
}

/** Goes by the content, since phones and mail programs rename files. */
export async function readTable(bytes: Buffer, { encoding: chosen, sheet }: ImportChoices): Promise<Table> {
  if (bytes.toString('latin1', 0, 4) === ZIP_SIGNATURE) return readWorkbook(bytes, sheet)
  const encoding = chosen ?? chardet.detect(bytes) ?? 'UTF-8'
  const text = iconv.decode(bytes, encoding)
  // oxlint-disable-next-line no-control-regex
  if (/[\x01-\x08]/.test(text)) {
    const kind = (await fileTypeFromBuffer(bytes))?.ext
    const what = kind === 'cfb' ? 'an old or password-protected Excel file' : `${kind ?? 'binary'} data`
    throw new Refusal('unsupported_type', { message: `This is ${what}. Save it as CSV, XLSX, GeoJSON or KML.` })
  }
  const isGuess = !chosen && !encoding.startsWith('UTF') && !isAscii(bytes)
  // A wrong guess can turn a letter into a blank, which nobody would notice.
  const table = readText(isGuess ? text.replace(/[\x80-\xa0]/g, '\ufffd') : text)

  return { ...table, isLegacyText: isGuess || !!chosen }
}
