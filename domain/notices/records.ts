import { integer, json, SYNCED, text, type RecordFrom } from '../sync/fields'

/**
 * - `overtaken`: the member's own action came too late, and changed nothing.
 * - `under_hold`: their work was recorded, on a job that is on hold.
 * - `held`, `withdrawn`, `taken`: someone did that to a job of theirs.
 */
export type NoticeCause = 'held' | 'overtaken' | 'taken' | 'under_hold' | 'withdrawn'

/** A record that a notice is about. Of an edit that lost, also the field and the value that was entered. */
export type NoticeSubject = { field?: string; id: string; value?: unknown }

/** Something that one member must be told. It shows on their devices until they have seen it. */
export const NOTICE_FIELDS = {
  ...SYNCED,
  actorId: text(),
  at: integer(),
  cause: text<NoticeCause>(),
  /** The command that it came of. */
  commandType: text(),
  seenAt: integer<number | null>(),
  subjects: json<NoticeSubject[]>(),
  userId: text()
}
export type Notice = RecordFrom<typeof NOTICE_FIELDS>

export function noticeIdOf(commandId: string, userId: string, cause: NoticeCause): string {
  return `${commandId}-${userId}-${cause}`
}

type NoticeSource = { actor: { id: string }; at: number; commandId: string; version: number }

export function newNotice(source: NoticeSource, commandType: string, cause: NoticeCause, userId: string): Notice {
  const { actor, at, commandId, version } = source
  const id = noticeIdOf(commandId, userId, cause)

  return { actorId: actor.id, at, cause, commandType, id, seenAt: null, subjects: [], userId, version }
}
