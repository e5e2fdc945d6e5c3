import {
  accountSchema,
  inviteSchema,
  memberChangesSchema,
  memberParamsSchema,
  newCompanySchema
} from '@pli/domain/api/accounts'
import { joinSchema } from '@pli/domain/api/restores'

import { NO_CONTENT } from '../http/describeApi'
import type { App } from '../http/types'
import type { Services } from '../services'
import { readAccount } from '../useCases/accounts/readAccount'
import { createOwnCompany } from '../useCases/companies/createCompany'
import { joinCompany } from '../useCases/companies/joinCompany'
import { leaveCompany } from '../useCases/companies/leaveCompany'
import { dismissMember, editMember, giveInviteCode, signOutMember } from '../useCases/companies/manageMembers'

export function companyRoutes(app: App, services: Services): void {
  app.post(
    '/companies',
    { schema: { body: newCompanySchema, response: { 200: accountSchema }, summary: 'Create a company' } },
    async ({ body, caller }) => {
      await createOwnCompany(services, caller, body.name)

      return readAccount(services.database, caller.userId)
    }
  )

  app.post(
    '/companies/join',
    { schema: { body: joinSchema, response: { 200: accountSchema }, summary: 'Join a company as an inspector' } },
    async ({ body, caller, ip }) => {
      return readAccount(services.database, await joinCompany(services, caller, body, ip))
    }
  )

  app.post(
    '/companies/leave',
    { schema: { response: { 200: accountSchema }, summary: 'Leave the company that you coordinate' } },
    async ({ caller }) => {
      await leaveCompany(services, caller)

      return readAccount(services.database, caller.userId)
    }
  )

  app.get(
    '/companies/invite',
    { schema: { response: { 200: inviteSchema }, summary: 'Read the invite code' } },
    async ({ caller }) => ({ inviteCode: await giveInviteCode(services, caller, { isNew: false }) })
  )

  app.post(
    '/companies/invite',
    { schema: { response: { 200: inviteSchema }, summary: 'Replace the invite code' } },
    async ({ caller }) => ({ inviteCode: await giveInviteCode(services, caller, { isNew: true }) })
  )

  app.patch(
    '/members/:id',
    {
      schema: {
        body: memberChangesSchema,
        params: memberParamsSchema,
        response: NO_CONTENT,
        summary: "Change a member's role or crew"
      }
    },
    async ({ body, caller, params }, reply) => {
      await editMember(services, caller, params.id, body)

      return reply.code(204).send()
    }
  )

  app.delete(
    '/members/:id/devices',
    { schema: { params: memberParamsSchema, response: NO_CONTENT, summary: "Sign out a member's devices" } },
    async ({ caller, params }, reply) => {
      await signOutMember(services, caller, params.id)

      return reply.code(204).send()
    }
  )

  app.delete(
    '/members/:id',
    { schema: { params: memberParamsSchema, response: NO_CONTENT, summary: 'Remove a member' } },
    async ({ caller, params }, reply) => {
      await dismissMember(services, caller, params.id)

      return reply.code(204).send()
    }
  )
}
