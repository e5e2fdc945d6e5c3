import { EMPTY_FILTER, type Filter } from '@pli/domain/location/filter'
import { forgetOldJourney, NO_JOURNEY } from '@pli/domain/location/journey'
import { forgetOld } from '@pli/domain/location/retention'
import { fixSchema } from '@pli/domain/location/schemas'
import * as z from 'zod'

import { clearTrackingValues, readTrackingValue, writeTrackingValue } from './trackingStorage'

/** Parts that were added within a version have a default, which is how a record without them reads. */
const VERSION = 1

export const POCKET_AIDS = ['hazard', 'arrival', 'leftBehind', 'sync'] as const

/** What tracking does for its user from a pocket. */
export type PocketAid = (typeof POCKET_AIDS)[number]

const consentSchema = z.object({
  givenAt: z.number(),
  /** The server, company and user that agreed. Anyone else on this device has to agree for themselves. */
  owner: z.string(),
  shift: z.object({ endsAt: z.number(), hours: z.number() }).nullable()
})

const journeySchema = z.object({
  alerts: z.object({
    announced: z.record(z.string(), z.number()),
    arrival: z.object({ at: z.number(), ids: z.array(z.string()) }).nullable(),
    spot: fixSchema.nullable(),
    visited: z.array(z.string())
  }),
  breaks: z.array(z.number()),
  motion: z
    .object({
      anchor: fixSchema,
      drivenM: z.number(),
      droveAt: z.number().nullable(),
      heardAt: z.number(),
      isLeaving: z.boolean(),
      isPrompt: z.boolean(),
      speedMps: z.number(),
      stepMs: z.number()
    })
    .nullable(),
  truck: fixSchema.extend({ isMarked: z.boolean() }).nullable()
})

const stateSchema = z.object({
  /** The user whose choice `isUnreported` is about, once they have signed out. */
  chosenBy: z.string().nullable().default(null),
  consent: consentSchema.nullable(),
  /** Why tracking last ended. */
  ended: z.object({ at: z.number(), by: z.enum(['system', 'timer', 'user']) }).nullable(),
  /** When the task last delivered a fix. Null while there is a known reason for silence. */
  heardAt: z.number().nullable(),
  /** A stretch that the system kept from the task, until the user has read about it. */
  interruption: z.object({ from: z.number(), to: z.number() }).nullable(),
  /** Whether the account's `bgLocationEnabled` has still to be told of the last change. */
  isUnreported: z.boolean(),
  /** Kept here so that a launch for the task alone can tell without opening the company's records. */
  isWorkWaiting: z.boolean().default(false),
  journey: journeySchema.default(NO_JOURNEY),
  /** The aids that the user has turned off. */
  muted: z.array(z.enum(POCKET_AIDS)).default([]),
  /** When a fix last started a sync. */
  syncedAt: z.number().default(0)
})

const trackSchema = z.object({ last: fixSchema, speedMps: z.number(), supportMs: z.number() }).nullable()

const headSchema = stateSchema.extend({
  filter: z.object({
    isMoving: z.boolean(),
    lastPing: fixSchema.nullable(),
    position: fixSchema.nullable(),
    rival: trackSchema,
    track: trackSchema,
    trackPings: z.number()
  })
})

export type Consent = z.output<typeof consentSchema>
export type TrackingRecord = z.output<typeof stateSchema> & { filter: Filter }

export const NO_TRACKING: TrackingRecord = {
  chosenBy: null,
  consent: null,
  ended: null,
  filter: EMPTY_FILTER,
  heardAt: null,
  interruption: null,
  isUnreported: false,
  isWorkWaiting: false,
  journey: NO_JOURNEY,
  muted: [],
  syncedAt: 0
}

/** A damaged value, or one from another version, reads as absent: no consent and no pings are the safe state. */
function read<T>(key: string, schema: z.ZodType<T>): T | null {
  try {
    const stored: unknown = JSON.parse(readTrackingValue(key) ?? 'null')

    return z.object({ value: schema, version: z.literal(VERSION) }).parse(stored).value
  } catch {
    return null
  }
}

function write(key: string, value: unknown): void {
  writeTrackingValue(key, JSON.stringify({ value, version: VERSION }))
}

export function loadTrackingRecord(): TrackingRecord {
  const head = read('head', headSchema)

  return head ? { ...head, filter: { ...head.filter, pings: read('pings', z.array(fixSchema)) ?? [] } } : NO_TRACKING
}

function hasExpiredPositions({ filter, journey }: TrackingRecord): boolean {
  if (forgetOldJourney(journey, Date.now()) !== journey) return true
  const kept = forgetOld(filter, Date.now())

  return (['lastPing', 'pings', 'position', 'rival', 'track'] as const).some(part => kept[part] !== filter[part])
}

/** The head goes first, so that dying between the two writes loses a ping and never records one twice. */
export function saveTrackingRecord(record: TrackingRecord, previous: TrackingRecord): void {
  const { pings, ...filter } = record.filter
  const isErased = record.filter === EMPTY_FILTER
  // Writing over a value leaves the old one in the file.
  const isRewritten = isErased || hasExpiredPositions(previous)
  if (isRewritten) clearTrackingValues()
  write('head', { ...record, filter })
  if (!isErased && (isRewritten || pings !== previous.filter.pings)) write('pings', pings)
}
