import { askToConfirm } from '@components/Overlays/overlays'
import { SwitchRow } from '@components/SwitchRow'
import { useAction } from '@hooks/useAction'
import { turnTrackingOff } from '@modules/location/tracking/switchTracking'
import { useTracking } from '@modules/location/tracking/tracking'
import { router } from 'expo-router'

import { DEVICE } from './describeTracking'

type TrackingSwitchProps = { subtitle?: string }

async function change(isOn: boolean): Promise<void> {
  if (isOn) return router.push('/location/consent')
  const question = {
    cancelLabel: 'Keep on',
    confirmLabel: 'Turn off and erase',
    isDestructive: true,
    message: `Your trail is erased from ${DEVICE}.`,
    title: 'Turn off background location?'
  }
  if (useTracking.getState().filter.pings.length === 0 || (await askToConfirm(question))) await turnTrackingOff()
}

export function TrackingSwitch({ subtitle }: TrackingSwitchProps) {
  const isOn = useTracking(state => state.consent !== null)
  const { run } = useAction(change)

  return <SwitchRow icon="radio" isOn={isOn} onChange={run} subtitle={subtitle} title="Background location" />
}
