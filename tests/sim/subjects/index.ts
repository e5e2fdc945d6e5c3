import { assets } from './assets'
import { attachments } from './attachments'
import { fieldWork } from './fieldWork'
import { inspections } from './inspections'
import { members } from './members'
import { notices } from './notices'
import { programme } from './programme'
import { repairs } from './repairs'

/**
 * Every command of the domain, by type:
 * - `roles`: who may issue it. With `isEvidence`, the role at the time of making is enough.
 * - `choose(user)`: an input, from what the user's phone shows. See `../user.ts`.
 * - `apply(model, input, act)`: what it should do to the records, or why it should be refused. See `../model.ts`.
 * - `isQuiet`: its author need not be told when it changes nothing.
 * - `weight`: how often it is chosen, if not 1. With `isContested`, coordinators also race each other to issue it.
 */
export const SIMULATED = {
  ...assets,
  ...attachments,
  ...inspections,
  ...members,
  ...fieldWork,
  ...notices,
  ...programme,
  ...repairs
}
