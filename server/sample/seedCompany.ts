import { LIMITS } from '@pli/domain/api/limits'
import { changeMember } from '@pli/domain/members/membership'

import type { Database } from '../database/schema'
import { executeCommands } from '../sync/executeCommands'
import { runServerRule } from '../sync/runServerRule'
import { withCompanyLock } from '../sync/withCompanyLock'
import { createUser } from '../useCases/accounts/createUser'
import { admitUser } from '../useCases/companies/admitUser'
import { createCompany } from '../useCases/companies/createCompany'
import { HISTORY } from './buildAssets'
import { FINDING_ROUND } from './inspect'
import type { Script, Step } from './script'

async function admitPeople(database: Database, { companyId, name: companyName, now, people }: Script): Promise<void> {
  const store = { database, now: () => now - HISTORY }
  const founderId = people[0]!.id
  for (const [index, { crew, id, name, role }] of people.entries()) {
    // Both the domain name and the phone numbers are reserved for fiction.
    const email = `${name.replace(' ', '.').toLowerCase()}@${companyId.slice(0, 4)}.invalid`
    const profile = { countryCode: 'US', name, phone: `+1814555${String(100 + index).padStart(4, '0')}` } as const
    await createUser(store, { email, id, isEmailConfirmed: true, profile })
    if (id === founderId) await createCompany(store, id, companyName, companyId)
    else await admitUser(store, companyId, id, role)
    const occasion = { actor: founderId, companyId, now: store.now() }
    if (crew) await runServerRule(database, occasion, context => changeMember(context, id, { crew }))
  }
}

/** Runs of one person's commands. Findings go in order of time, since that is how repairs get their numbers. */
function batchesOf(steps: readonly Step[], round: number): Step[][] {
  const batches: Step[][] = []
  const ordered = steps.toSorted((a, b) => (round === FINDING_ROUND ? a.at - b.at : a.actorId.localeCompare(b.actorId)))
  for (const step of ordered) {
    const batch = batches.at(-1)
    if (batch && batch[0]!.actorId === step.actorId && batch.length < LIMITS.commandsPerSync) batch.push(step)
    else batches.push([step])
  }

  return batches
}

/** Saves a script's company, whole or not at all, by the path that a phone's commands take. */
export function seedCompany(database: Database, script: Script): Promise<void> {
  const { companyId, now } = script

  return withCompanyLock(database, companyId, async transaction => {
    await admitPeople(transaction, script)
    for (const batch of script.rounds.flatMap(batchesOf)) {
      const userId = batch[0]!.actorId
      const results = await executeCommands(
        transaction,
        { companyId, deviceId: userId, isHistory: true, now, sentAt: now, userId },
        batch.map(({ at, id, input, type }) => ({ id, input, madeAt: at, seen: 0, type, version: 1 }))
      )
      const failure = results.find(result => result.outcome !== 'applied')
      if (failure) throw new Error(`A generated command was not applied: ${JSON.stringify(failure)}`)
    }
  })
}
