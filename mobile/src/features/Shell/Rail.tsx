import { router, useSegments } from 'expo-router'
import { useState } from 'react'

import { TabStrip } from './TabStrip'

type RailProps = { waitingRepairs: number }

/** The tabs at the side, beside every screen. It marks the tab from which the open screen was reached. */
export function Rail({ waitingRepairs }: RailProps) {
  const [, group, tab] = useSegments() as string[]
  const isOnTab = group === '(tabs)'
  const [lastTab, setLastTab] = useState<string>()
  if (isOnTab && tab !== lastTab) setLastTab(tab)

  return (
    <TabStrip
      current={lastTab}
      isRail
      onChoose={name => (isOnTab ? router.navigate(`/${name}`) : router.dismissTo(`/${name}`))}
      waitingRepairs={waitingRepairs}
    />
  )
}
