import { legacyHookDecode } from '@exodus/bytes/encoding.js'
import { Refusal } from '@pli/domain/api/errors'
import { ENCODINGS, IMPORT_FORMATS, IMPORT_LIMITS, type Encoding, type ImportChoices } from '@pli/domain/api/imports'
import { megabytes } from '@pli/domain/api/limits'
import { unzipSync } from 'fflate'
import { fileTypeFromBuffer } from 'file-type'
import iconv from 'iconv-lite'

import { cleanCell, refuseFile, type Table } from '../table'
import { readCsv } from './readCsv'
import { readGeoJson } from './readFeatures'
import { readWorkbook } from './readWorkbook'
import { readXml } from './readXml'

/** With `spellings`, the file is text that is not Unicode. It then has no table until its encoding is chosen. */
type Reading = { spellings?: Record<string, string>; table?: Table }

/** Enough to tell a file's type, and too little for the library to start unzipping. */
const SIGNATURE_BYTES = 28
/** What people pick by mistake. The library knows more types, but some by a mark that a table could start with. */
const WRONG_TYPES: Record<string, string> = {
  cfb: 'an old or password-protected Excel file',
  gz: 'a gzip archive',
  heic: 'a photo',
  jpg: 'a photo',
  pdf: 'a PDF document',
  shp: 'a shapefile',
  sqlite: 'a GeoPackage or another database'
}
const SAMPLE_BYTES = 4096
const SAMPLE_NAMES = 3

function readText(text: string): Table {
  const start = text.trimStart()
  if (start === '') refuseFile('This file is empty.')
  if (start.startsWith('```')) refuseFile('This file starts with ```, from a chat or a web page. Remove those lines.')
  if (start.startsWith('<')) return readXml(start)

  return /^(\{|\[\s*\{|\/[/*])/.test(start) ? readGeoJson(start) : readCsv(text)
}

/** The first values that depend on the encoding, as each encoding reads them. */
function spellingsOf(bytes: Buffer): Record<string, string> {
  const start = Math.max(0, bytes.findIndex(byte => byte > 0x7f) - 40)
  const sample = bytes.subarray(start, start + SAMPLE_BYTES)

  return Object.fromEntries(
    ENCODINGS.map(encoding => {
      const values = iconv.decode(sample, encoding).split(/[,;|\t\r\n"<>]/)
      const names = new Set(values.filter(value => /[^ -~]/.test(value)).map(value => cleanCell(value).slice(0, 60)))

      return [encoding, [...names].slice(0, SAMPLE_NAMES).join(', ')]
    })
  )
}

function decodeAndRead(bytes: Buffer, encoding: Encoding | undefined): Reading {
  if (encoding) return { spellings: spellingsOf(bytes), table: readText(iconv.decode(bytes, encoding)) }
  // As a browser decodes: UTF-8, or UTF-16 by its mark. What is neither turns into the replacement character.
  const text = legacyHookDecode(bytes, 'utf-8')

  return text.includes('\ufffd') ? { spellings: spellingsOf(bytes) } : { table: readText(text) }
}

/** Goes by the sizes that the archive declares, so it refuses before unzipping. fflate holds each part to its size. */
function listParts(bytes: Uint8Array): string[] {
  const names: string[] = []
  let size = 0
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      names.push(name)
      size += originalSize

      return false
    }
  })
  if (size <= IMPORT_LIMITS.unzippedBytes) return names
  const message = `This file unzips to more than the limit of ${megabytes(IMPORT_LIMITS.unzippedBytes)}. Split it, or save it as CSV.`
  throw new Refusal('too_large', { message })
}

async function readArchive(bytes: Buffer, { encoding, sheet }: ImportChoices): Promise<Reading> {
  const names = listParts(bytes)
  if (names.includes('xl/workbook.xml')) return { table: await readWorkbook(bytes, sheet) }
  const maps = names.filter(name => /\.kml$/i.test(name) && !name.startsWith('__MACOSX/'))
  if (maps.length === 0) refuseFile(`This archive is not an XLSX workbook or a KMZ file. Save it as ${IMPORT_FORMATS}.`)
  if (maps.length > 1) refuseFile(`This archive holds ${maps.length} KML files. Unzip it, and import each.`)
  const part = unzipSync(bytes, { filter: ({ name }) => name === maps[0] })[maps[0]!]!

  return decodeAndRead(Buffer.from(part.buffer, part.byteOffset, part.length), encoding)
}

/** Goes by the content, since phones and mail programs rename files. */
export async function readTable(bytes: Buffer, choices: ImportChoices): Promise<Reading> {
  const type = (await fileTypeFromBuffer(bytes.subarray(0, SIGNATURE_BYTES)))?.ext ?? ''
  if (type === 'zip') return readArchive(bytes, choices)
  if (!WRONG_TYPES[type]) return decodeAndRead(bytes, choices.encoding)
  throw new Refusal('unsupported_type', {
    message: `This is ${WRONG_TYPES[type]}. Save the list as ${IMPORT_FORMATS}.`
  })
}
