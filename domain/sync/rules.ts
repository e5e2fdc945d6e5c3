import type * as z from 'zod'

import { Refusal, type ErrorCode, type Reason } from '../api/errors'
import type { Member } from '../members/records'
import type { Right } from '../members/rights'
import { newNotice, noticeIdOf, type Notice, type NoticeCause, type NoticeSubject } from '../notices/records'
import { isLive, type Editable } from './fields'
import type { Kind, RecordOf, Records, Write } from './records'

export type Span = { from: number; to: number }

/** Who runs a rule, when, and on what. */
export type RuleSetup = {
  actor: Member
  /** When the user acted, corrected for the device's clock and never in the future. */
  at: number
  /** What to add to the device's clock to get the server's. */
  clockOffset: number
  commandId: string
  companyId: string
  deviceId: string
  /** A phone replaying its outbox leaves refusals to the server wherever it can go on. */
  isReplay: boolean
  /** The time that a recent restore lost, for a command that may be sent again because of it. */
  lost?: Span
  /** As they were before the rule: it does not read its own writes. */
  records: Records
  /** The counter value that the author had seen. */
  seen: number
  /** The counter value that the writes get. */
  version: number
}

export type Context = RuleSetup & {
  /** Refuses unless the condition holds or this is a replay. */
  check(condition: boolean, code: ErrorCode, details?: Partial<Reason>): void
  /** At most once for a record. */
  put<K extends Kind>(kind: K, record: Omit<RecordOf[K], 'version'>): void
  /** Adds to this command's notice for a member, by default its author. */
  tell(cause: NoticeCause, subject: NoticeSubject, userId?: string): void
}

export type CommandDefinition<Schema extends z.ZodType = z.ZodType> = {
  /** Evidence is accepted from a member who held the right when they made it; all else needs the right now. */
  isEvidence?: boolean
  /** Nobody waits for its effect, so its author is not told when it has none. */
  isQuiet?: boolean
  right: Right
  run(context: Context, input: z.output<Schema>): void
  schema: Schema
}

export function defineCommand<Schema extends z.ZodType>(definition: CommandDefinition<Schema>) {
  return definition
}

/** Runs a pure rule and returns its writes, or throws its `Refusal`. */
export function runRule(setup: RuleSetup, rule: (context: Context) => void, commandType = ''): Write[] {
  const writes: Write[] = []
  const notices = new Map<string, Notice>()
  rule({
    check(condition, code, details) {
      if (!condition && !setup.isReplay) throw new Refusal(code, details)
    },
    put(kind, record) {
      // Every write passes here, and on Node 20 a spread with an added field takes 2 to 5 times as long.
      writes.push({ kind, record: Object.assign({}, record, { version: setup.version }) as RecordOf[typeof kind] })
    },
    tell(cause, subject, userId = setup.actor.id) {
      const id = noticeIdOf(setup.commandId, userId, cause)
      if (!notices.has(id)) notices.set(id, newNotice(setup, commandType, cause, userId))
      notices.get(id)!.subjects.push(subject)
    },
    ...setup
  })
  for (const record of notices.values()) writes.push({ kind: 'notices', record })

  return writes
}

export function findRecord<K extends Kind>(context: Context, kind: K, id: string): RecordOf[K] {
  const record = context.records.get(kind, id)
  if (!record) throw new Refusal('missing_record', { recordId: id })

  return record
}

export type DeletableKind = 'documents' | 'lines' | 'poles' | 'substations'

export function findLive<K extends DeletableKind>(context: Context, kind: K, id: string): RecordOf[K] {
  const record = findRecord(context, kind, id)
  context.check(isLive(record), 'deleted', { recordId: id })

  return record
}

/** Whether this edit beats the field's last one: it was made after seeing that one, or later. */
export function winsField(context: Context, record: Editable, field: string): boolean {
  const last = record.stamps?.[field]

  return !last || last.version <= context.seen || last.deviceId === context.deviceId || last.at <= context.at
}

/** Marks a step that later commands must have seen, under a name that need not be a field's. */
export function withStamp<T extends Editable>(context: Context, record: T, name: string): T {
  const stamp = { at: context.at, deviceId: context.deviceId, version: context.version }

  return { ...record, stamps: { ...record.stamps, [name]: stamp } }
}

/** A command that is sent again after a restore has `seen` 0. Then only the times can tell. */
export function hasSeenStamp(context: Context, record: Editable, name: string): boolean {
  const stamp = record.stamps?.[name]
  if (!stamp || stamp.deviceId === context.deviceId) return true

  return context.seen === 0 ? stamp.at <= context.at : stamp.version <= context.seen
}

/** The record with those of the changes that win, field by field. The author is told of the others. */
export function withEdits<T extends Editable>(context: Context, record: T, changes: Partial<T>): T {
  const stamps = { ...record.stamps }
  const edited = { ...record, stamps }
  for (const [field, value] of Object.entries(changes)) {
    if (value === undefined) continue
    if (!winsField(context, record, field)) {
      context.tell('overtaken', { field, id: record.id, value })
      continue
    }
    const at = Math.max(context.at, record.stamps?.[field]?.at ?? 0)
    Reflect.set(edited, field, value)
    stamps[field] = { at, deviceId: context.deviceId, version: context.version }
  }

  return edited
}

/** Deleting what is already deleted, or purged, is no error: the user has what they wanted. */
export function softDelete(context: Context, kind: DeletableKind, id: string): void {
  const record = context.records.get(kind, id)
  if (record && isLive(record)) context.put(kind, { ...record, deletedAt: context.at })
}
