import { canLocate, usePositionStore } from '@modules/location/position'
import { TRACKS_IN_BACKGROUND } from '@modules/location/tracking/locationTask'
import { mendTracking } from '@modules/location/tracking/mendTracking'
import { turnTrackingOn } from '@modules/location/tracking/switchTracking'
import { useTaskHealth } from '@modules/location/tracking/taskHealth'
import { goBack } from '@utils/goBack'
import { router } from 'expo-router'
import { useState } from 'react'

import { Promises } from '../Promises'
import { Step } from './Step'

const FOLLOW_UPS = {
  allowAlways: {
    acceptLabel: 'Continue',
    icon: 'refresh',
    message:
      'Tracking is on, with a blue indicator in the status bar. If you choose “Always” next, the iPhone also restarts it after closing the app. Otherwise it resumes when you next open the app.',
    title: 'Keep it running all shift'
  },
  allowNotice: {
    acceptLabel: 'Allow the notice',
    icon: 'bell',
    message:
      'A notice stays in the status bar for as long as tracking runs, so it is never hidden from you. Tracking starts once you allow it. The app sends no other notifications.',
    title: 'Always see when it is on'
  }
} as const

/** Goes back to the Location screen, or takes this one's place with it. */
function finish(): void {
  router.dismissTo('/location')
}

export function Consent() {
  const [followUp, setFollowUp] = useState<keyof typeof FOLLOW_UPS>()

  async function agree(): Promise<void> {
    await turnTrackingOn()
    const { canOfferAlways, isNoticeBlocked } = useTaskHealth.getState()
    const hasMoreToAsk = canLocate(usePositionStore.getState().access) && (isNoticeBlocked || canOfferAlways)
    if (hasMoreToAsk) setFollowUp(isNoticeBlocked ? 'allowNotice' : 'allowAlways')
    else finish()
  }

  if (followUp) {
    return <Step {...FOLLOW_UPS[followUp]} onAccept={() => mendTracking(followUp).then(finish)} onDecline={finish} />
  }

  return (
    <Step
      acceptLabel="Agree and turn on"
      icon="radio"
      message={
        TRACKS_IN_BACKGROUND
          ? 'The app collects your location even when it is closed or the phone is locked. This is your choice, for this phone only, and you can turn it off at any time.'
          : 'In a browser, your location is recorded only while this page is open. Background tracking needs the phone app. You can turn it off at any time.'
      }
      onAccept={agree}
      onDecline={() => goBack('/profile')}
      title="Background location"
    >
      <Promises />
    </Step>
  )
}
