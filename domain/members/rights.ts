import { defineLabels } from '../labels'

export const ROLES = ['inspector', 'tlc', 'contractor', 'lineman'] as const
export type Role = (typeof ROLES)[number]

export const ROLE_LABELS = defineLabels<Role>({
  contractor: 'Contractor',
  inspector: 'Inspector',
  lineman: 'Lineman',
  tlc: 'Coordinator (TLC)'
})

/** Who may do what, for the screens and the server alike. Every member reads everything in the company. */
const RIGHTS = {
  commentOnRepairs: ['tlc', 'contractor', 'lineman'],
  coordinateRepairs: ['tlc'],
  editAssets: ['tlc'],
  holdRepairs: ['tlc', 'contractor', 'lineman'],
  inspect: ['inspector'],
  manageCompany: ['tlc'],
  readNotices: ROLES,
  resolveHazards: ['inspector', 'tlc'],
  workOnRepairs: ['contractor', 'lineman']
} as const satisfies Record<string, readonly Role[]>

export type Right = keyof typeof RIGHTS

export function can(role: Role, right: Right): boolean {
  return (RIGHTS[right] as readonly Role[]).includes(role)
}
