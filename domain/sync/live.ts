import { SECOND } from '../time'

/** `GET /sync/live`: server-sent events, each with the cursor that an app must have reached to be up to date. */
export const LIVE = {
  /** Under the 60 s after which nginx and most load balancers end a silent reply. */
  heartbeatMs: 45 * SECOND,
  path: '/sync/live',
  streamsPerProcess: 10_000,
  streamsPerUser: 10,
  type: 'text/event-stream'
} as const
