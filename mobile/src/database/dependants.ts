import { poleNumberKey, polesOfLine } from '@pli/domain/assets/poleRules'
import { childId } from '@pli/domain/ids'
import type { CommandType, InputOf } from '@pli/domain/sync/commands'
import type { Records } from '@pli/domain/sync/records'

import type { Outbox, OutboxEntry } from './outbox'

export type Dependants = {
  /** Queued again, and changed where need be to do without the discarded command. */
  freed: OutboxEntry[]
  /** Those that cannot be saved without it. */
  stranded: OutboxEntry[]
}

/** The server takes these whether or not it has the asset that they name. */
const STAND_ALONE: readonly CommandType[] = [
  'deleteDocument',
  'deleteLine',
  'deletePole',
  'deleteSubstation',
  'reportHazard',
  'submitInspection'
]

/** What a command creates has an id that starts with the command's. */
function buildsOn({ command }: OutboxEntry, earlier: readonly OutboxEntry[]): boolean {
  const input = JSON.stringify(command.input)

  return !STAND_ALONE.includes(command.type) && earlier.some(each => input.includes(each.command.id))
}

/** For each pole of a discarded command, the one to follow instead: the pole that has its number, or else the one before. */
function standInsOf({ command, refusal }: OutboxEntry, confirmed: Records): Map<unknown, string | null> {
  if (command.type !== 'addPoles' || refusal?.code === 'unreadable') return new Map()
  const { afterPoleId, lineId, poles } = command.input as InputOf<'addPoles'>
  const saved = polesOfLine(confirmed, lineId)
  const byNumber = new Map(saved.map(pole => [poleNumberKey(pole.number), pole.id]))
  let standIn = afterPoleId === undefined ? (saved.at(-1)?.id ?? null) : afterPoleId

  return new Map(
    poles.map(({ number }, index) => {
      standIn = byNumber.get(poleNumberKey(number)) ?? standIn

      return [childId(command.id, index), standIn]
    })
  )
}

/** What becomes of the unsent commands that build on this one, directly or not, if it is discarded. */
export function findDependants(discarded: OutboxEntry, outbox: Outbox, confirmed: Records): Dependants {
  const standIns = standInsOf(discarded, confirmed)
  const lost = [discarded]
  const freed: OutboxEntry[] = []
  for (const stored of outbox.all().filter(each => each.order > discarded.order && !outbox.isAcknowledged(each))) {
    const { command, refusal } = stored
    const input = command.input as { afterPoleId?: unknown } | null
    const afterPoleId = standIns.get(input?.afterPoleId)
    const isMoved = afterPoleId !== undefined
    const entry = isMoved ? { ...stored, command: { ...command, input: { ...input, afterPoleId } } } : stored
    if (buildsOn(entry, lost)) lost.push(stored)
    else if (isMoved || buildsOn(entry, freed)) {
      freed.push({ ...entry, refusal: refusal?.code === 'missing_record' ? undefined : refusal })
    }
  }

  return { freed, stranded: lost.slice(1) }
}
