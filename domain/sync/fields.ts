import { HOUR } from '../time'

/** When, at which counter value and from which device a field was last edited. */
export type Stamp = { at: number; deviceId: string; version: number }

/** Times are milliseconds since 1970. The company is not a field: every store is keyed by it. */
export type Synced = {
  id: string
  /** The company's counter value at the last write. On a phone, 0 marks a change that is not confirmed yet. */
  version: number
}

/** Only the server keeps stamps. */
export type Editable = Synced & { stamps?: Record<string, Stamp> | null }

export type Deletable = Editable & { deletedAt: number | null }

export type Received = {
  /** When the server stored it, by its own clock. Absent until then, and null if an earlier release did. */
  serverReceivedAt?: number | null
}

export type FieldType = 'boolean' | 'integer' | 'json' | 'real' | 'text'

/** How each field of a record is stored and sent. The type checker asks for every one. */
export type FieldsOf<T> = Record<Exclude<keyof T, 'stamps'>, FieldType>

export const SYNCED = { id: 'text', version: 'integer' } as const
export const DELETABLE = { ...SYNCED, deletedAt: 'integer' } as const
export const RECEIVED = { serverReceivedAt: 'integer' } as const
export const PLACE = { lat: 'real', lon: 'real' } as const

export function isLive(record: { deletedAt: number | null }): boolean {
  return record.deletedAt === null
}

/** The time of receipt, where it is over an hour after the time that the device gave. Screens and exports show it then. */
export function lateReceipt({ serverReceivedAt }: Received, madeAt: number): number | null {
  return serverReceivedAt && serverReceivedAt - madeAt > HOUR ? serverReceivedAt : null
}
