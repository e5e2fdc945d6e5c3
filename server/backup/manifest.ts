import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import * as z from 'zod'

import { flushFolder } from '../media/files'

const FORMAT = 1
const NAME = 'backup.json'

const manifestSchema = z.object({ createdAt: z.iso.datetime(), fileCount: z.int(), format: z.literal(FORMAT) })

export type Manifest = z.output<typeof manifestSchema>

/** Written last, so a backup that has one is whole. */
export async function writeManifest(folder: string, facts: Omit<Manifest, 'format'>): Promise<Manifest> {
  const manifest: Manifest = { ...facts, format: FORMAT }
  await writeFile(join(folder, NAME), `${JSON.stringify(manifest)}\n`, { flush: true })
  await flushFolder(folder)

  return manifest
}

export async function readManifest(folder: string): Promise<Manifest> {
  try {
    return manifestSchema.parse(JSON.parse(await readFile(join(folder, NAME), 'utf8')))
  } catch (error) {
    throw new Error(`${folder} is not a finished backup that this release can read: see its ${NAME}.`, { cause: error })
  }
}
