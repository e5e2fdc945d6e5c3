import { useSession } from '@modules/session/session'

export type Area = 'company' | 'join' | 'welcome'

export const AREA_HOMES = { company: '/', join: '/join', welcome: '/welcome' } as const

/** A route belongs to the company unless it is named here, so a new one is guarded from the start. */
export function areaOfRoute(routeName: string): Area {
  const [first] = routeName.split('/')

  return first === 'welcome' || first === 'join' ? first : 'company'
}

export function useArea(): Area {
  return useSession(({ account }) => (!account ? 'welcome' : account.companyId ? 'company' : 'join'))
}
