import { Notice } from '@components/Notice'
import { useAction } from '@hooks/useAction'

import { describeLocationNeed } from './describeLocationNeed'
import { askForPosition, canLocate } from './position'
import { openLocationSettings } from './systemLocation'
import { useLocationAccess, useReceiver } from './usePosition'

type PositionPromptProps = {
  /** Ends the sentence "Allow location ...": "to see distances". */
  purpose: string
}

/** Says why a screen wants the position before the system asks. Shows nothing once it can be had. */
export function PositionPrompt({ purpose }: PositionPromptProps) {
  useReceiver()
  const access = useLocationAccess()
  const { run: ask } = useAction(askForPosition)
  if (!access || canLocate(access)) return null

  // A page cannot open a browser's settings.
  const canHelp = access.canAsk || !!openLocationSettings

  return <Notice icon="locateOff" message={describeLocationNeed(access, purpose)} onPress={canHelp ? ask : undefined} />
}
