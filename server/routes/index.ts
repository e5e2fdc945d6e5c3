import type { App } from '../http/types'
import type { Services } from '../services'
import { authRoutes } from './auth'
import { companyRoutes } from './companies'
import { healthRoutes } from './health'
import { meRoutes } from './me'
import { syncRoutes } from './sync'

export const ROUTES: ((app: App, services: Services) => void | Promise<void>)[] = [
  healthRoutes,
  authRoutes,
  meRoutes,
  syncRoutes,
  companyRoutes
]
