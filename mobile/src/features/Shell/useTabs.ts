import { useCan } from '@modules/workspace/useWorkspace'

const TABS = [
  { icon: 'map', label: 'Map', name: 'map' },
  { icon: 'line', label: 'Lines', name: 'lines' },
  { icon: 'inspect', label: 'Inspect', name: 'inspect' },
  { icon: 'wrench', label: 'Repairs', name: 'repairs' },
  { icon: 'user', label: 'Profile', name: 'profile' }
] as const

export type TabName = (typeof TABS)[number]['name']

/** The tabs of this user's role. */
export function useTabs() {
  const canInspect = useCan('inspect')

  return TABS.filter(({ name }) => canInspect || name !== 'inspect')
}
