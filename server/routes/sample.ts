import { deviceNameSchema, sampleCodeSchema, sessionSchema, type Session } from '@pli/domain/api/accounts'
import { Refusal } from '@pli/domain/api/errors'
import { ROLE_LABELS, ROLES, type Role } from '@pli/domain/members/rights'
import * as z from 'zod'

import { readRecords } from '../database/readRecords'
import { isLoopback } from '../http/isLoopback'
import type { App } from '../http/types'
import { SAMPLE_NAME, sampleCompany } from '../sample/sampleCompany'
import { seedSample } from '../sample/seedSample'
import type { Services, Store } from '../services'
import { isDeployed } from '../settings'
import { openSession } from '../useCases/accounts/sessions'
import { countAttempt, forgetAttempts } from '../useCases/countAttempt'

const offerSchema = z.object({ companyName: z.string(), roles: z.array(z.enum(ROLES)) })

/** Anyone could enter the sample while its data was served locally, so a deployed server shuts every way back in. */
async function closeSample({ database, now }: Store): Promise<void> {
  const { companyId, people } = sampleCompany(now())
  const ids = people.map(person => person.id)
  for (const table of ['sessions', 'passkeys', 'challenges'] as const) {
    await database.deleteFrom(table).where('userId', 'in', ids).execute()
  }
  await database.updateTable('users').set({ email: null, isEmailConfirmed: 0 }).where('id', 'in', ids).execute()
  await database.deleteFrom('invites').where('companyId', '=', companyId).execute()
}

/** Signs in as the first of the generated members who has the role now. People who joined since are never offered. */
async function enterSample(store: Store, role: Role, device?: string): Promise<Session> {
  const { companyId, people } = sampleCompany(store.now())
  const ids = people.map(person => person.id)
  const members = await readRecords(store.database, companyId, 'members', 'id', ids)
  const userId = ids.find(id => members.some(each => each.id === id && each.role === role && each.removedAt === null))
  if (!userId) {
    throw new Refusal('missing_record', { message: `No sample member has the role ${ROLE_LABELS[role]} any more.` })
  }

  return openSession(store, userId, device)
}

async function checkSampleCode(services: Services, code: string | undefined, network: string): Promise<void> {
  if (!code) {
    throw new Refusal('forbidden', {
      message: "From another machine, the sample needs the code that is printed in the server's terminal."
    })
  }
  await countAttempt(services, 'sampleCodesPerNetwork', network)
  if (code !== services.sampleCode) {
    throw new Refusal('bad_code', { message: "That is not the code in the server's terminal." })
  }
  await forgetAttempts(services, 'sampleCodesPerNetwork', network)
}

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
        body: z.object({ code: sampleCodeSchema.optional(), device: deviceNameSchema, role: z.enum(ROLES) }),
        response: { 200: sessionSchema },
        summary: 'Sign in to the sample company, which the first call generates'
      }
    },
    async ({ body, ip, socket }) => {
      if (!isLoopback(ip) || !isLoopback(socket.remoteAddress)) await checkSampleCode(services, body.code, ip)
      seeding ??= seedSample(services).finally(() => (seeding = undefined))
      await seeding

      return enterSample(services, body.role, body.device)
    }
  )
}
