import { Refusal } from '@pli/domain/api/errors'
import { COMMANDS } from '@pli/domain/sync/commands'
import { readJson, type KeyValue } from '@utils/keyValue'

import type { Outbox } from './outbox'

export type Stores = { device: KeyValue; local: KeyValue; outbox: KeyValue; records: KeyValue }

const FORMAT_KEY = 'format'

/** The first release could upload no file from a phone, and kept its id and cached answers where backups reach it. */
async function toFormat2({ device, local, outbox }: Stores): Promise<void> {
  const hasFailed = (key: string) =>
    key.startsWith('upload/') && !!readJson<{ failures: number }>(outbox, key)?.failures
  await outbox.remove(outbox.keys().filter(hasFailed))
  const answers = local.keys().filter(key => key.startsWith('answer.'))
  for (const key of answers) await device.set({ [key]: local.get(key)! })
  await local.remove(answers)
  const id = outbox.get('device')
  if (!id) return
  await device.set({ id })
  await outbox.remove(['device'])
}

/**
 * Entry n takes a workspace's stores from format n to n + 1. The app may die at any point, so each must be safe to
 * run again. The first has nothing to convert.
 */
const MIGRATIONS: ((stores: Stores) => Promise<void>)[] = [async () => undefined, toFormat2]

export async function upgradeStores(stores: Stores): Promise<void> {
  const stored = Number(stores.outbox.get(FORMAT_KEY) ?? 0)
  if (stored > MIGRATIONS.length)
    throw new Error('A newer version of the app saved this data. Update the app to open it.')

  for (let format = stored; format < MIGRATIONS.length; format++) {
    await MIGRATIONS[format]!(stores)
    await stores.outbox.set({ [FORMAT_KEY]: String(format + 1) })
  }
}

/** Parks each unsent command that no migration has made readable. Its input and its files stay. */
export function parkUnreadable(outbox: Outbox): Promise<void> {
  const refusal = new Refusal('unreadable').reason
  const unreadable = outbox
    .all()
    .filter(entry => !entry.ack && entry.refusal?.code !== refusal.code)
    .filter(({ command }) => !COMMANDS[command.type]?.schema.safeParse(command.input).success)

  return outbox.save(unreadable.map(entry => ({ ...entry, refusal })))
}
