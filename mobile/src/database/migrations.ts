import type { KeyValue } from '@utils/keyValue'

export type Stores = { local: KeyValue; outbox: KeyValue; records: KeyValue }

const FORMAT_KEY = 'format'

/**
 * Entry n takes a workspace's stores from format n to n + 1. The app may die at any point, so each must be safe to
 * run again. The first has nothing to convert.
 */
const MIGRATIONS: ((stores: Stores) => Promise<void>)[] = [async () => undefined]

export async function upgradeStores(stores: Stores): Promise<void> {
  const stored = Number(stores.outbox.get(FORMAT_KEY) ?? 0)
  if (stored > MIGRATIONS.length)
    throw new Error('A newer version of the app saved this data. Update the app to open it.')

  for (let format = stored; format < MIGRATIONS.length; format++) {
    await MIGRATIONS[format]!(stores)
    await stores.outbox.set({ [FORMAT_KEY]: String(format + 1) })
  }
}
