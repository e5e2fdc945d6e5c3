import { Refusal } from '@pli/domain/api/errors'
import { IMPORT_LIMITS } from '@pli/domain/api/imports'

/** Numbered as the user's own program shows it. A fault is what its format found wrong with it. */
export type Row = { cells: string[]; fault?: string; number: number }

/** What every format is read into. */
export type Table = {
  /** The header of a map file's column of folder names, which name the lines if nothing else does. */
  folderHeader?: string
  headers: string[]
  /** The rows are the points of a map file. */
  isMap: boolean
  notes: string[]
  /** The header of a column of whole positions, which has been split in two. */
  pointHeader?: string
  rows: Row[]
  sheet?: string
  sheets?: string[]
}

const QUOTED_LENGTH = 60

export function refuseFile(message: string): never {
  throw new Refusal('bad_file', { message })
}

export function checkCount(count: number, things: 'columns' | 'lines' | 'rows' | 'substations'): void {
  if (count <= IMPORT_LIMITS[things]) return
  const limit = IMPORT_LIMITS[things].toLocaleString('en-US')
  throw new Refusal('too_large', {
    message: `This file has more than ${limit} ${things}, which is the limit for one import.`
  })
}

/** A cell as one line of plain text, with composed accents, and without the mark that exports put before a formula. */
export function cleanCell(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim()
    .replace(/^'(?=[=+@-])/, '')
}

/** A value from the file, for a message. */
export function quote(value: string): string {
  return `“${value.length > QUOTED_LENGTH ? `${value.slice(0, QUOTED_LENGTH)}…` : value}”`
}
