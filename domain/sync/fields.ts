import { HOUR } from '../time'

// A record is declared once, as a table of fields. Each says how it is stored and sent, and which type it has in code:
// `dueAt: integer()`, or `crew: text<string | null>()`. Times are milliseconds since 1970.

export type FieldType = 'boolean' | 'integer' | 'json' | 'real' | 'text'

/** `value` exists only for the type checker. */
type Field<T> = FieldType & { value?: [T] }
type ValueOf<F> = F extends Field<infer T> ? T : never
type OptionalKeys<Fields> = { [F in keyof Fields]: undefined extends ValueOf<Fields[F]> ? F : never }[keyof Fields]

export type RecordFrom<Fields> = { [F in Exclude<keyof Fields, OptionalKeys<Fields>>]: ValueOf<Fields[F]> } & {
  [F in OptionalKeys<Fields>]?: ValueOf<Fields[F]>
}

export const boolean = <T extends boolean | null = boolean>() => 'boolean' as Field<T>
export const integer = <T extends number | null = number>() => 'integer' as Field<T>
export const json = <T>() => 'json' as Field<T>
export const real = <T extends number | null = number>() => 'real' as Field<T>
export const text = <T extends string | null = string>() => 'text' as Field<T>
/** A field that a rule may leave out, and that is stored as null then. */
export const optional = <T>(field: Field<T>) => field as Field<T | null | undefined>

/** The company is not a field: every store is keyed by it. */
export const SYNCED = {
  id: text(),
  /** The company's counter value at the last write. On a phone, 0 marks a change that is not confirmed yet. */
  version: integer()
}
export const DELETABLE = { ...SYNCED, deletedAt: integer<number | null>() }
/** When the server stored it, by its own clock. Absent until then, and null if an earlier release did. */
export const RECEIVED = { serverReceivedAt: optional(integer()) }
export type Received = RecordFrom<typeof RECEIVED>

/** When, at which counter value and from which device a field was last edited. */
export type Stamp = { at: number; deviceId: string; version: number }

/** Only the server keeps stamps. */
export type Editable = RecordFrom<typeof SYNCED> & { stamps?: Record<string, Stamp> | null }

export function isLive(record: { deletedAt: number | null }): boolean {
  return record.deletedAt === null
}

/** The time of receipt, where it is over an hour after the time that the device gave. Screens and exports show it then. */
export function lateReceipt({ serverReceivedAt }: Received, madeAt: number): number | null {
  return serverReceivedAt && serverReceivedAt - madeAt > HOUR ? serverReceivedAt : null
}
