import type { FastifyBaseLogger } from 'fastify'

import type { Database } from './database/schema'
import type { Mailer } from './mail/createMailer'
import type { Media } from './media/types'
import type { Settings } from './settings'

/** What routes and use cases work with. */
export type Services = {
  database: Database
  log: FastifyBaseLogger
  mailer: Mailer
  media: Media
  now: () => number
  /** Lets another machine into a local server's sample company. It is printed at start. */
  sampleCode: string
  settings: Settings
}

/** What most use cases need. The database may be an open transaction. */
export type Store = Pick<Services, 'database' | 'now'>
