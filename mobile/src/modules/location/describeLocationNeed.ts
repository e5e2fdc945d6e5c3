import type { LocationAccess } from './locationAccess'
import { openLocationSettings } from './systemLocation'

/** What to do for a position, and where. `purpose` ends the sentence: "to see distances". */
export function describeLocationNeed({ canAsk, isServiceOn }: LocationAccess, purpose: string): string {
  const where = canAsk ? '' : openLocationSettings ? ' in Settings' : ' in this browser’s site settings'

  return `${isServiceOn ? `Allow location${where}` : 'Turn on location services'} ${purpose}.`
}
