import type { App } from '../http/types'
import type { Services } from '../services'
import { associationRoutes } from './associations'
import { attachmentRoutes } from './attachments'
import { authRoutes } from './auth'
import { companyRoutes } from './companies'
import { diagnosticsRoutes } from './diagnostics'
import { healthRoutes } from './health'
import { importRoutes } from './imports'
import { liveRoutes } from './live'
import { mailRoutes } from './mail'
import { meRoutes } from './me'
import { passkeyRoutes } from './passkeys'
import { restoreRoutes } from './restore'
import { roadRoutes } from './roads'
import { sampleRoutes } from './sample'
import { syncRoutes } from './sync'

export const ROUTES: ((app: App, services: Services) => void | Promise<void>)[] = [
  healthRoutes,
  authRoutes,
  passkeyRoutes,
  associationRoutes,
  diagnosticsRoutes,
  meRoutes,
  mailRoutes,
  syncRoutes,
  liveRoutes,
  restoreRoutes,
  roadRoutes,
  attachmentRoutes,
  sampleRoutes,
  importRoutes,
  companyRoutes
]
