import { useAllRecords, useIsLoaded } from '@hooks/useRecords'
import { useCan } from '@hooks/useWorkspace'
import { isLive } from '@pli/domain/records'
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
