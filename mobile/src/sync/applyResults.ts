import type { OutboxEntry } from '@database/outbox'
import type { Workspace } from '@database/workspace'
import type { ErrorCode } from '@pli/domain/api/errors'
import { COMMANDS } from '@pli/domain/sync/commands'
import type { CommandResult, SyncReply } from '@pli/domain/sync/protocol'
import { DAY } from '@pli/domain/time'

/** After a restore these mean that another phone has yet to send its part again. */
const TOO_EARLY: readonly ErrorCode[] = ['missing_record', 'illegal_move']
const WAIT_FOR_OTHERS = 30 * DAY

function withResult(sent: OutboxEntry, result: CommandResult, epoch: string, now: number): OutboxEntry {
  const isUnsupported = result.outcome === 'unsupported'
  const entry = isUnsupported === !!sent.isUnsupported ? sent : { ...sent, isUnsupported }
  if (result.outcome === 'applied') return { ...entry, ack: { at: now, counter: result.counter, epoch } }
  if (result.outcome !== 'refused') return entry
  const predatesRestore = entry.epoch !== epoch && now - (entry.ack?.at ?? entry.command.madeAt) < WAIT_FOR_OTHERS

  // One who rejoins after a restore is an inspector until a coordinator gives their role back.
  const lacksRole = result.reason.code === 'forbidden' && !!entry.ack && !!COMMANDS[entry.command.type].isEvidence

  return predatesRestore && (lacksRole || TOO_EARLY.includes(result.reason.code))
    ? entry
    : { ...entry, refusal: result.reason }
}

/** Stores the server's word on each command. Returns the ids of those that stay queued. */
export async function applyResults(workspace: Workspace, { epoch, results }: SyncReply): Promise<string[]> {
  const now = workspace.now()
  const changed: OutboxEntry[] = []
  const stillQueued: string[] = []
  for (const result of results) {
    const entry = workspace.outbox.get(result.id)
    const answered = entry && withResult(entry, result, epoch, now)
    if (answered && answered !== entry) changed.push(answered)
    if (result.outcome !== 'applied' && !answered?.refusal) stillQueued.push(result.id)
  }
  await workspace.outbox.save(changed)

  return stillQueued
}

/** The server lost commits but kept its epoch, as when its files are put back by hand: send everything again. */
export async function withdrawAcknowledgements({ outbox, uploads }: Workspace): Promise<void> {
  for (const file of outbox.all().flatMap(entry => entry.attachments)) await uploads.reset(file.id)
  await outbox.save(outbox.all().map(entry => ({ ...entry, ack: undefined, epoch: null })))
}
