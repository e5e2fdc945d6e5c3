import { commandVersion, parseInput, type CommandType, type InputOf } from '@pli/domain/sync/commands'
import type { Owner } from '@pli/domain/sync/protocol'
import type { Records } from '@pli/domain/sync/records'
import type { OpenKeyValue } from '@utils/keyValue'
import { createNanoEvents } from 'nanoevents'
import pLimit from 'p-limit'

import { openConfirmedRecords, type Changes } from './confirmedRecords'
import { findDependants } from './dependants'
import { createLiveRecords } from './liveRecords'
import { openLocalValues } from './localValues'
import { parkUnreadable, upgradeStores, type Stores } from './migrations'
import { openOutbox, type AttachmentRef, type OutboxEntry } from './outbox'
import { createReplayer } from './replay'
import { openUploads } from './uploads'

/** What the store needs from the device. It is passed in, so that the store runs in Node too. */
export type Platform = {
  freeBytes(): Promise<number>
  newId(): string
  now(): number
  openKeyValue: OpenKeyValue
  removeFile(id: string): Promise<void>
}

type WorkspaceEvents = {
  /** The outbox or an upload changed. */
  deliveryChanged(): void
  /** There is something new to send. */
  workAdded(): void
}

export type WorkspaceOwner = Owner & { serverUrl: string }
export type Workspace = Awaited<ReturnType<typeof openWorkspace>>

export function workspaceName({ companyId, serverUrl, userId }: WorkspaceOwner): string {
  return `${serverUrl.replace(/[^a-z0-9]+/gi, '_').slice(0, 120)}-${companyId}-${userId}`
}

async function openStores(owner: WorkspaceOwner, open: OpenKeyValue): Promise<Stores> {
  // Apart, so that damage to the large and replaceable records cannot reach unsent work.
  const name = workspaceName(owner)
  const [device, local, outbox, records] = await Promise.all([
    // A phone that is restored from this one's backup is another device, and fetches its own records.
    open(`${name}.device`, { isBackedUp: false }),
    open(`${name}.local`),
    open(`${name}.outbox`),
    open(`${name}.records`, { isBackedUp: false })
  ])

  return { device, local, outbox, records }
}

/** Resolves to whether there was anything to erase. */
export async function eraseWorkspace(owner: WorkspaceOwner, open: OpenKeyValue): Promise<boolean> {
  const used = Object.values(await openStores(owner, open)).filter(store => store.keys().length > 0)
  for (const store of used) await store.remove(store.keys())

  return used.length > 0
}

function versionedInput(type: CommandType, entered: unknown): { input: unknown; version: number } {
  const input = parseInput(type, entered)

  return { input, version: commandVersion(type, input) }
}

/** All that this device holds for one user in one company on one server. */
export async function openWorkspace(owner: WorkspaceOwner, platform: Platform) {
  const stores = await openStores(owner, platform.openKeyValue)
  await upgradeStores(stores)
  const deviceId = stores.device.get('id') ?? platform.newId()
  if (!stores.device.get('id')) await stores.device.set({ id: deviceId })

  const confirmed = openConfirmedRecords(stores.records, () => platform.newId())
  const outbox = openOutbox(stores.outbox, confirmed.epoch)
  await parkUnreadable(outbox)
  const uploads = openUploads(stores.outbox, outbox, confirmed.epoch)
  const replayer = createReplayer(owner, confirmed, outbox)
  const live = createLiveRecords(confirmed, replayer)
  const events = createNanoEvents<WorkspaceEvents>()
  const inTurn = pLimit(1)

  function refresh(pulled?: Changes): void {
    live.refresh(pulled)
    events.emit('deliveryChanged')
  }

  /** Runs the rule as the server will, which throws its refusal, and gives the files that the command names. */
  function dryRun(command: OutboxEntry['command'], records: Records): AttachmentRef[] {
    return replayer
      .run(command, records, false)
      .flatMap(({ kind, record }) =>
        kind === 'photos' || (kind === 'documents' && record.id === command.id) ? { id: record.id, kind } : []
      )
  }

  /**
   * Resolves to the command's id once it is stored. Issuing an id a second time does nothing. `seen` is the cursor at
   * which the user was shown what they act on, if that was earlier.
   */
  function issue<T extends CommandType>(
    type: T,
    input: InputOf<T>,
    { id = platform.newId(), seen = Infinity } = {}
  ): Promise<string> {
    return inTurn(async () => {
      if (outbox.get(id)) return id
      const command = {
        id,
        madeAt: platform.now(),
        seen: Math.min(seen, confirmed.cursor()),
        type,
        ...versionedInput(type, input)
      }
      const attachments = dryRun(command, live.records)
      const entry = { attachments, command, epoch: confirmed.epoch(), order: outbox.nextOrder() }
      await outbox.save([entry])
      live.show(entry)
      events.emit('deliveryChanged')
      events.emit('workAdded')

      return id
    })
  }

  /** Queues a parked command again, with a corrected input if given, along with those that were parked for lack of it. */
  function retry(id: string, correctedInput?: unknown): Promise<void> {
    return inTurn(async () => {
      const parked = outbox.get(id)
      if (!parked?.refusal) return
      const entry = { ...parked }
      if (correctedInput !== undefined) {
        entry.command = { ...parked.command, ...versionedInput(parked.command.type, correctedInput) }
        entry.attachments = dryRun(entry.command, replayer.replayAll(id).overlay)
      }
      const dependants = outbox
        .parked()
        .filter(each => each.order > entry.order && each.refusal?.code === 'missing_record')
      await outbox.save([entry, ...dependants].map(each => ({ ...each, refusal: undefined })))
      refresh()
      events.emit('workAdded')
    })
  }

  /** Drops commands with their files. The commands go first, so that none is ever left without its files. */
  async function drop(entries: readonly OutboxEntry[]): Promise<void> {
    const fileIds = entries.flatMap(entry => entry.attachments.map(file => file.id))
    await outbox.remove(entries.map(entry => entry.command.id))
    for (const id of fileIds) await platform.removeFile(id)
    if (fileIds.length > 0) await uploads.forget(fileIds)
  }

  function discard(id: string): Promise<void> {
    return inTurn(async () => {
      const entry = outbox.get(id)
      if (!entry?.refusal) return
      try {
        // First, so that nothing is left hanging on a command that is gone.
        await outbox.save(findDependants(entry, outbox, confirmed).freed)
        await drop([entry])
      } finally {
        refresh()
        events.emit('workAdded')
      }
    })
  }

  async function retryUpload(id: string): Promise<void> {
    await uploads.reset(id)
    events.emit('deliveryChanged')
    events.emit('workAdded')
  }

  async function giveUpUpload(id: string): Promise<void> {
    await uploads.giveUp(id)
    await platform.removeFile(id)
    events.emit('deliveryChanged')
    events.emit('workAdded')
  }

  return {
    /** The server's last answers, which backups leave out. */
    cache: openLocalValues(stores.device),
    confirmed,
    deviceId,
    discard,
    drop,
    /** The unconfirmed command that touches a record: a refused one if there is any, else the latest. */
    entryOf: (recordId: string): OutboxEntry | undefined => outbox.get(live.commandIdOf(recordId) ?? ''),
    events,
    giveUpUpload,
    heldBy: replayer.heldBy,
    issue,
    local: openLocalValues(stores.local),
    name: workspaceName(owner),
    now: (): number => platform.now(),
    outbox,
    owner,
    platform,
    records: live.records,
    refresh,
    retry,
    retryUpload,
    uploads,
    watchDelivery: (listener: () => void) => events.on('deliveryChanged', listener)
  }
}
