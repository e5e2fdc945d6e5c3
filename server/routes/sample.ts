import { sessionSchema } from '@pli/domain/api/accounts'
import { ROLES } from '@pli/domain/members/rights'
import * as z from 'zod'

import type { App } from '../http/types'
import { closeSample } from '../sample/closeSample'
import { enterSample } from '../sample/enterSample'
import { SAMPLE_NAME } from '../sample/sampleCompany'
import { seedSample } from '../sample/seedSample'
import type { Services } from '../services'
import { isDeployed } from '../settings'

const offerSchema = z.object({ companyName: z.string(), roles: z.array(z.enum(ROLES)) })

export async function sampleRoutes(app: App, services: Services): Promise<void> {
  if (isDeployed(services.settings)) return closeSample(services)
  const config = { isPublic: true }
  let seeding: Promise<void> | undefined

  app.get(
    '/sample',
    { config, schema: { response: { 200: offerSchema }, summary: 'Describe the sample company' } },
    () => ({
      companyName: SAMPLE_NAME,
      roles: [...ROLES]
    })
  )

  app.post(
    '/sample/enter',
    {
      config,
      schema: {
        body: z.object({ role: z.enum(ROLES) }),
        response: { 200: sessionSchema },
        summary: 'Sign in to the sample company, which the first call generates'
      }
    },
    async ({ body }) => {
      seeding ??= seedSample(services).finally(() => (seeding = undefined))
      await seeding

      return enterSample(services, body.role)
    }
  )
}
