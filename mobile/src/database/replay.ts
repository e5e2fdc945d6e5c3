import type { Member } from '@pli/domain/members/records'
import { runCommand } from '@pli/domain/sync/commands'
import { createOverlay, type Overlay } from '@pli/domain/sync/overlay'
import type { Owner } from '@pli/domain/sync/protocol'
import type { Records, Write } from '@pli/domain/sync/records'

import type { ConfirmedRecords } from './confirmedRecords'
import { typeAndVersion, type Outbox, type OutboxEntry } from './outbox'

export type Replay = {
  /** For each record that the outbox touches, the command that says most about its delivery. */
  commandIds: Map<string, string>
  overlay: Overlay
}

export type Replayer = ReturnType<typeof createReplayer>

function notingReads(records: Records, ids: string[]): Records {
  return {
    get(kind, id) {
      ids.push(id)

      return records.get(kind, id)
    },
    where(kind, field, value) {
      const found = records.where(kind, field, value)
      for (const { id } of found) ids.push(id)

      return found
    }
  }
}

/** Runs the outbox over the confirmed records, by the same rules as the server. */
export function createReplayer(owner: Owner, confirmed: ConfirmedRecords, outbox: Outbox) {
  function run(
    { id, input, madeAt, seen, type }: OutboxEntry['command'],
    records: Records,
    isReplay: boolean
  ): Write[] {
    // Unsent evidence must show even while the member's own record is missing, when a replay needs only its id.
    const actor = records.get('members', owner.userId) ?? ({ id: owner.userId, pastRoles: [] } as unknown as Member)
    const { companyId } = owner

    return runCommand(type, input, {
      actor,
      at: madeAt,
      clockOffset: 0,
      commandId: id,
      companyId,
      deviceId: '',
      isReplay,
      records,
      seen,
      version: 0
    })
  }

  function shownWrites(entry: OutboxEntry, records: Records): Write[] {
    // Once the server has answered, only its own notices count.
    const isAnswered = !!entry.ack || !!entry.refusal
    const writes = run(entry.command, records, true).filter(({ kind }) => kind !== 'notices' || !isAnswered)
    // A refused edit is undone, but what a refused command would have created stays, to carry the reason.
    if (entry.refusal) return writes.filter(({ kind, record }) => kind !== 'events' && !records.get(kind, record.id))
    if (!outbox.isAcknowledged(entry)) return writes

    // Some of its records may have arrived already.
    return writes.filter(({ kind, record }) => (confirmed.get(kind, record.id)?.version ?? 0) < entry.ack!.counter)
  }

  function add({ commandIds, overlay }: Replay, entry: OutboxEntry, records: Records = overlay): Write[] {
    let writes: Write[] = []
    try {
      if (entry.refusal?.code !== 'unreadable') writes = shownWrites(entry, records)
    } catch {
      // It has nothing to show on today's records. It stays queued all the same: only the server refuses.
    }
    overlay.apply(writes)
    const refusedId = entry.refusal?.recordId
    for (const id of [...writes.map(write => write.record.id), ...(refusedId ? [refusedId] : [])]) {
      if (!outbox.get(commandIds.get(id) ?? '')?.refusal) commandIds.set(id, entry.command.id)
    }

    return writes
  }

  /** A command stays overlaid until the cursor reaches it, so it neither vanishes between pages nor shows twice. */
  function replayAll(exceptId?: string): Replay {
    const replay = { commandIds: new Map<string, string>(), overlay: createOverlay(confirmed) }
    for (const entry of outbox.all()) {
      const isConfirmed = outbox.isAcknowledged(entry) && entry.ack!.counter <= confirmed.settledCursor()
      if (!isConfirmed && entry.command.id !== exceptId) add(replay, entry)
    }

    return replay
  }

  /**
   * The ids of what waits for a newer server: the commands like these, and each later one that must not overtake them
   * because it uses a record that a held command writes, or writes one that a held command uses.
   */
  function heldBy(unsupported: readonly OutboxEntry[]): Set<string> {
    const unknown = new Set(unsupported.map(entry => typeAndVersion(entry.command)))
    const held = new Set<string>()
    const [heldUses, heldWrites] = [new Set<string>(), new Set<string>()]
    const replay = { commandIds: new Map<string, string>(), overlay: createOverlay(confirmed) }
    for (const entry of unknown.size > 0 ? outbox.waiting() : []) {
      // A replay skips some of the server's checks, so the ids in the input count as well as the records that it reads.
      const uses: string[] = JSON.stringify(entry.command.input).match(/[0-9a-z][0-9a-z_-]{15,}/g) ?? []
      const writes = add(replay, entry, notingReads(replay.overlay, uses)).map(write => write.record.id)
      uses.push(...writes)
      const isDependent = uses.some(id => heldWrites.has(id)) || writes.some(id => heldUses.has(id))
      if (!isDependent && !unknown.has(typeAndVersion(entry.command))) continue
      held.add(entry.command.id)
      for (const id of uses) heldUses.add(id)
      for (const id of [entry.command.id, ...writes]) heldWrites.add(id)
    }

    return held
  }

  return { add, heldBy, replayAll, run }
}
