import { useAllRecords, useIsLoaded } from '@modules/workspace/useRecords'
import { useCan } from '@modules/workspace/useWorkspace'
import { isLive } from '@pli/domain/sync/fields'
import { Redirect } from 'expo-router'
import type { ReactNode } from 'react'

type HomeProps = { waiting: ReactNode }

/** Opens on the user's own work, or on Lines while the company has none. */
export function Home({ waiting }: HomeProps) {
  const isInspector = useCan('inspect')
  const isKnown = useIsLoaded('lines')
  const hasLines = useAllRecords('lines').some(isLive)
  if (!isKnown) return waiting

  return <Redirect href={!hasLines ? '/lines' : isInspector ? '/map' : '/repairs'} />
}
