import type { Transport } from '@api/transport'
import type { Changes } from '@database/confirmedRecords'
import { typeAndVersion, type OutboxEntry } from '@database/outbox'
import type { Workspace } from '@database/workspace'
import { isRefusal } from '@pli/domain/api/errors'
import { LIMITS } from '@pli/domain/api/limits'
import type { Envelope, SyncReply } from '@pli/domain/sync/protocol'
import type { Kind } from '@pli/domain/sync/records'
import { SHAPE } from '@pli/domain/sync/shape'

import { applyResults, withdrawAcknowledgements } from './applyResults'
import { fetchCopy } from './fetchCopy'

/** Characters of commands in a request. It starts small after a failure, so that one bar of signal gets some through. */
const BATCH = { growth: 4, largest: 800_000, smallest: 12_500 }

function joined(list: readonly Changes[]): Changes {
  const all = new Map<Kind, Set<string> | 'all'>()
  for (const [kind, ids] of list.flatMap(changes => [...changes])) {
    const known = all.get(kind) ?? new Set<string>()
    if (ids !== 'all' && known !== 'all') for (const id of ids) known.add(id)
    all.set(kind, ids === 'all' ? ids : known)
  }

  return all
}

/** Gives a function that sends all that waits and stores all that is new. Calls must not overlap. */
export function createRecordSync(workspace: Workspace, transport: Transport): () => Promise<void> {
  const { confirmed, deviceId, outbox, owner } = workspace
  const applied = new Set<string>()
  let budget = BATCH.largest
  /** What has been stored and is not shown yet. */
  const unshown: Changes[] = []

  /** What has not been tried in this sync, short of what has to wait for a newer server. */
  function sendable(passedOver: ReadonlySet<string>): OutboxEntry[] {
    const waiting = outbox.waiting()
    const held = workspace.heldBy(waiting.filter(entry => entry.isUnsupported && passedOver.has(entry.command.id)))

    return waiting.filter(({ command }) => !passedOver.has(command.id) && !held.has(command.id))
  }

  function nextBatch(entries: readonly OutboxEntry[]): Envelope[] {
    const batch: Envelope[] = []
    let size = 0
    for (const { command, epoch, isUnsupported } of entries) {
      size += JSON.stringify(command).length
      if (batch.length === LIMITS.commandsPerSync || (batch.length > 0 && size > budget)) break
      // A counter value from before a restore says nothing about what its author saw of today's records.
      batch.push(epoch === confirmed.epoch() ? command : { ...command, seen: 0 })
      // A server goes on past a command that it does not know, so nothing follows one that it may not.
      if (isUnsupported || (command.version > 1 && !applied.has(typeAndVersion(command)))) break
    }

    return batch
  }

  async function exchange(commands: Envelope[], wantsCopy: boolean): Promise<SyncReply> {
    const granted = budget
    budget = BATCH.smallest
    const reply = await transport.sync({
      commands,
      companyId: owner.companyId,
      cursor: wantsCopy || confirmed.needsCopy() ? null : confirmed.cursor(),
      deviceId,
      epoch: confirmed.epoch(),
      sentAt: workspace.now(),
      shape: SHAPE,
      userId: owner.userId
    })
    budget = Math.min(granted * BATCH.growth, BATCH.largest)
    // A restored server may be of an earlier release.
    if (reply.copy) applied.clear()
    reply.results.forEach(
      ({ outcome }, index) => outcome === 'applied' && applied.add(typeAndVersion(commands[index]!))
    )

    return reply
  }

  function show(): void {
    workspace.refresh(joined(unshown.splice(0)))
  }

  /**
   * Screens already show this device's own import, from the outbox. Replaying that at each of its many replies would
   * cost the square of its size, so it waits for the last.
   */
  function isAmidImport({ changes, copy, hasMore }: SyncReply): boolean {
    const isBulk = (changes.poles?.rows.length ?? 0) >= LIMITS.polesPerCommand

    return !copy && isBulk && (hasMore || outbox.waiting().length > 0) && outbox.all().length > 0
  }

  /** Results first, then records with their cursor: at each step between, the screens show the same thing. */
  async function storeReply(reply: SyncReply): Promise<string[]> {
    let changes: Changes | undefined
    try {
      const stillQueued = await applyResults(workspace, reply)
      if (!reply.copy) {
        changes = await confirmed.append(reply)
      } else {
        const hasLostCommits = reply.epoch === confirmed.epoch() && reply.cursor < confirmed.cursor()
        if (hasLostCommits) await withdrawAcknowledgements(workspace)
        await confirmed.beginCopy(reply)
      }

      return stillQueued
    } finally {
      if (changes?.size) unshown.push(changes)
      if (isAmidImport(reply)) workspace.events.emit('deliveryChanged')
      else if (reply.copy || reply.results.length > 0 || unshown.length > 0) show()
    }
  }

  async function syncRecords({ isSending }: { isSending: boolean }): Promise<void> {
    const passedOver = new Set<string>()
    const toSend = () => (isSending ? sendable(passedOver) : [])
    let hasMore = true
    let lacksFields = false
    // The outbox is read anew each round, so work that is saved meanwhile goes with this sync.
    while (hasMore || lacksFields || toSend().length > 0) {
      if (confirmed.incoming()) await fetchCopy(workspace, transport)
      const batch = nextBatch(toSend())
      // The copy in use still serves, so the user's work goes before the copy that an upgrade calls for.
      const reply = await exchange(batch, lacksFields && batch.length === 0)
      for (const id of await storeReply(reply)) passedOver.add(id)
      hasMore = reply.hasMore || !!reply.copy
      lacksFields = !reply.copy && confirmed.lacksFields(reply)
    }
  }

  return async () => {
    try {
      await syncRecords({ isSending: true })
    } catch (error) {
      // A server with no room for this device's work still has news for it.
      if (isRefusal(error, 'storage_full')) await syncRecords({ isSending: false })
      throw error
    } finally {
      if (unshown.length > 0) show()
    }
  }
}
