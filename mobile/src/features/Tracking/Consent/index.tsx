import { ListRow } from '@components/ListRow'
import { Section } from '@components/Section'
import { canLocate, usePositionStore } from '@modules/location/position'
import { TRACKS_IN_BACKGROUND } from '@modules/location/tracking/locationTask'
import { mendTracking } from '@modules/location/tracking/mendTracking'
import { turnTrackingOn } from '@modules/location/tracking/switchTracking'
import { useTaskHealth } from '@modules/location/tracking/taskHealth'
import { POCKET_AIDS } from '@modules/location/tracking/trackingRecord'
import { goBack } from '@utils/goBack'
import { router } from 'expo-router'
import { useState } from 'react'

import { AID_ROWS } from '../pocketAids'
import { Promises } from '../Promises'
import { Step } from './Step'

const FOLLOW_UPS = {
  allowAlerts: {
    acceptLabel: 'Allow notifications',
    icon: 'bell',
    message:
      'Hazards ahead, arrivals and unsaved work reach your pocket as notifications, made on this phone. You can turn each off by itself.',
    title: 'Let it warn you'
  },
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
      'A notice stays in the status bar for as long as tracking runs, so it is never hidden from you. Tracking starts once you allow it. Warnings and arrivals come the same way.',
    title: 'Always see when it is on'
  }
} as const

type FollowUp = keyof typeof FOLLOW_UPS

function followUpsNeeded(): FollowUp[] {
  const { areAlertsBlocked, canOfferAlways, isNoticeBlocked } = useTaskHealth.getState()
  const needed: FollowUp[] = canOfferAlways ? ['allowAlways'] : []
  if (isNoticeBlocked) needed.push('allowNotice')
  else if (areAlertsBlocked) needed.push('allowAlerts')

  return needed
}

/** Goes back to the Location screen, or takes this one's place with it. */
function finish(): void {
  router.dismissTo('/location')
}

export function Consent() {
  const [followUps, setFollowUps] = useState<FollowUp[]>([])
  const [followUp, ...later] = followUps

  function goOn(remaining: FollowUp[]): void {
    if (remaining.length > 0) setFollowUps(remaining)
    else finish()
  }

  async function agree(): Promise<void> {
    await turnTrackingOn()
    goOn(canLocate(usePositionStore.getState().access) ? followUpsNeeded() : [])
  }

  if (followUp) {
    const next = () => goOn(later)

    return <Step {...FOLLOW_UPS[followUp]} onAccept={() => mendTracking(followUp).then(next)} onDecline={next} />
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
      {TRACKS_IN_BACKGROUND && (
        <Section title="What it does from your pocket, each with its own switch">
          {POCKET_AIDS.map(aid => (
            <ListRow {...AID_ROWS[aid]} isStrong key={aid} />
          ))}
        </Section>
      )}
    </Step>
  )
}
