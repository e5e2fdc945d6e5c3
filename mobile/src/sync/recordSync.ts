import type { Transport } from '@api/transport'
import type { Changes } from '@database/confirmedRecords'
import type { Workspace } from '@database/workspace'
import { LIMITS } from '@pli/domain/api/limits'
import type { Envelope, SyncReply } from '@pli/domain/sync/protocol'

import { applyResults, withdrawAcknowledgements } from './applyResults'
import { fetchCopy } from './fetchCopy'

/** Characters of commands in a request. It starts small after a failure, so that one bar of signal gets some through. */
const BATCH = { growth: 4, largest: 800_000, smallest: 12_500 }

/** Gives a function that sends all that waits and takes in all that is new. Calls must not overlap. */
export function createRecordSync(workspace: Workspace, transport: Transport): () => Promise<void> {
  const { confirmed, deviceId, outbox, owner } = workspace
  let budget = BATCH.largest

  function nextBatch(passedOver: ReadonlySet<string>): Envelope[] {
    const batch: Envelope[] = []
    let size = 0
    for (const { command, epoch } of outbox.waiting()) {
      if (passedOver.has(command.id)) continue
      size += JSON.stringify(command).length
      if (batch.length === LIMITS.commandsPerSync || (batch.length > 0 && size > budget)) break
      // A counter value from before a restore says nothing about what its author saw of today's records.
      batch.push(epoch === confirmed.epoch() ? command : { ...command, seen: 0 })
    }

    return batch
  }

  async function exchange(commands: Envelope[]): Promise<SyncReply> {
    const granted = budget
    budget = BATCH.smallest
    const reply = await transport.sync({
      commands,
      companyId: owner.companyId,
      cursor: confirmed.needsCopy() ? null : confirmed.cursor(),
      deviceId,
      epoch: confirmed.epoch(),
      sentAt: workspace.now(),
      userId: owner.userId
    })
    budget = Math.min(granted * BATCH.growth, BATCH.largest)

    return reply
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
      if (reply.copy || reply.results.length > 0 || changes?.size) workspace.refresh(changes)
    }
  }

  return async function syncRecords() {
    const passedOver = new Set<string>()
    let hasMore = true
    // The outbox is read anew each round, so work that is saved meanwhile goes with this sync.
    while (hasMore || outbox.waiting().some(entry => !passedOver.has(entry.command.id))) {
      if (confirmed.incoming()) await fetchCopy(workspace, transport)
      const reply = await exchange(nextBatch(passedOver))
      for (const id of await storeReply(reply)) passedOver.add(id)
      hasMore = reply.hasMore || !!reply.copy
    }
  }
}
