import { mkdir, statfs } from 'node:fs/promises'

import { Refusal } from '@pli/domain/api/errors'
import { GB, TRIAL_LIMITS } from '@pli/domain/api/limits'
import { HOUR } from '@pli/domain/time'
import { sql } from 'kysely'

import { newId } from '../../database/newId'
import type { Database } from '../../database/schema'
import type { Services } from '../../services'
import { withCompanyLock } from '../../sync/withCompanyLock'
import { findTrial, sumTrialFiles } from './trials'

// All that decides whether the server has room for more is here, and in trials.ts.

type Stores = Pick<Services, 'database' | 'log' | 'now' | 'settings'>

/** Records have a part of the trials' share to themselves, so that files never hold back a finding. */
const RECORDS_PART = 0.2
/** What even a tiny file takes, with its thumbnail and its rows. */
const LEAST_FILE_BYTES = 16 * 1024
/** Longer than any request. It frees the claims of a process that was killed. */
const CLAIM_LIFE = HOUR
const STRANGERS_ERRORS = 5000

/** Of the uploads that this process is taking, which the disk does not show yet. */
let arrivingBytes = 0

/** `keptBytes` stay free of files, for records and sign-in. `trialBytes` is the share of all trials together. */
async function measureDisk({
  settings
}: Stores): Promise<{ keptBytes: number; spareBytes: number; trialBytes: number }> {
  // With PostgreSQL and S3 nothing else has made the folder.
  await mkdir(settings.DATA_DIR, { mode: 0o700, recursive: true })
  const { bavail, blocks, bsize } = await statfs(settings.DATA_DIR)
  const size = blocks * bsize
  const keptBytes = Math.min(GB, size / 10)

  return {
    keptBytes,
    spareBytes: bavail * bsize - keptBytes,
    trialBytes: settings.TRIALS_GB === undefined ? Math.min(10 * GB, size / 4) : settings.TRIALS_GB * GB
  }
}

function refuseTrial(limit: string): never {
  throw new Refusal('storage_full', {
    message: `${limit} The rest stays on this device until the server's operator approves the company.`
  })
}

const TRIALS_ARE_FULL = 'This server has no more room for companies on trial.'

/** Counts a file toward its company's trial, if it is on one. An id counts once, at the largest size given for it. */
export async function countFile(
  database: Database,
  file: { bytes: number; companyId: string; expiresAt?: number; id: string }
): Promise<void> {
  if (!(await findTrial(database, file.companyId))) return
  await withCompanyLock(database, file.companyId, async transaction => {
    // It may have been approved meanwhile.
    if (!(await findTrial(transaction, file.companyId))) return
    const bytes = Math.max(file.bytes, LEAST_FILE_BYTES)
    await transaction
      .insertInto('trialFiles')
      .values({ ...file, bytes })
      .onConflict(conflict =>
        conflict
          .columns(['companyId', 'id'])
          .doUpdateSet({ bytes })
          .where(sql<boolean>`"trialFiles".bytes < excluded.bytes`)
      )
      .execute()
  })
}

export async function uncountFile(database: Database, companyId: string, id: string): Promise<void> {
  await database.deleteFrom('trialFiles').where('companyId', '=', companyId).where('id', '=', id).execute()
}

/**
 * Holds room for `bytes` while `receive` runs, or refuses with `storage_full`. Whatever `receive` keeps, it must pass
 * to `countFile`. The room is claimed first and checked after, so that uploads side by side cannot slip past a limit.
 */
export async function withRoomForFile<T>(
  stores: Stores,
  companyId: string,
  bytes: number,
  receive: () => Promise<T>
): Promise<T> {
  const { database, now } = stores
  const claimId = (await findTrial(database, companyId)) && newId()
  arrivingBytes += bytes
  try {
    const { spareBytes, trialBytes } = await measureDisk(stores)
    if (spareBytes < arrivingBytes) {
      stores.log.warn('An upload was refused: the disk of DATA_DIR is nearly full')
      throw new Refusal('storage_full', {
        message: 'The server is nearly out of disk space. Files stay on this device.'
      })
    }
    if (claimId) {
      await countFile(database, { bytes, companyId, expiresAt: now() + CLAIM_LIFE, id: claimId })
      if ((await sumTrialFiles(database, companyId)) > TRIAL_LIMITS.fileBytes) {
        refuseTrial(`A company on trial can store ${TRIAL_LIMITS.fileBytes / GB} GB of files.`)
      }
      if ((await sumTrialFiles(database)) > trialBytes * (1 - RECORDS_PART)) refuseTrial(TRIALS_ARE_FULL)
    }

    return await receive()
  } finally {
    arrivingBytes -= bytes
    if (claimId) await uncountFile(database, companyId, claimId)
  }
}

/** An approved company may use the disk to its last byte. A trial gets only half of what is kept free of files. */
export async function requireRoomForRecords(stores: Stores, companyId: string): Promise<void> {
  const { database } = stores
  if (!(await findTrial(database, companyId))) return
  const { keptBytes, spareBytes, trialBytes } = await measureDisk(stores)
  const all = await database
    .selectFrom('trials')
    .select(row => row.fn.sum('recordBytes').as('bytes'))
    .executeTakeFirstOrThrow()
  if (spareBytes < -keptBytes / 2 || Number(all.bytes) >= trialBytes * RECORDS_PART) refuseTrial(TRIALS_ARE_FULL)
}

/** Accounts cost nothing, so those outside any approved company share one bound on their error reports. */
export async function requireRoomForErrors({ database }: Stores, companyId: string | null): Promise<void> {
  if (companyId && !(await findTrial(database, companyId))) return
  const { count } = await database
    .selectFrom('diagnostics')
    .innerJoin('users', 'users.id', 'diagnostics.userId')
    .leftJoin('trials', 'trials.companyId', 'users.companyId')
    .where(row => row.or([row('users.companyId', 'is', null), row('trials.companyId', 'is not', null)]))
    .select(row => row.fn.countAll().as('count'))
    .executeTakeFirstOrThrow()
  if (Number(count) >= STRANGERS_ERRORS) {
    throw new Refusal('storage_full', { message: 'This server has no more room for error reports.' })
  }
}
