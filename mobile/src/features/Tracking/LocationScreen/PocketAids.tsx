import { Notice } from '@components/Notice'
import { Section } from '@components/Section'
import { SwitchRow } from '@components/SwitchRow'
import { useAction } from '@hooks/useAction'
import { mendTracking } from '@modules/location/tracking/mendTracking'
import { switchAid } from '@modules/location/tracking/switchTracking'
import { useTaskHealth } from '@modules/location/tracking/taskHealth'
import { useTracking } from '@modules/location/tracking/tracking'
import { POCKET_AIDS } from '@modules/location/tracking/trackingRecord'

import { AID_ROWS } from '../pocketAids'

export function PocketAids() {
  const muted = useTracking(state => state.muted)
  // On Android the same lack pauses tracking, which the status above says.
  const isSilenced = useTaskHealth(health => health.areAlertsBlocked && !health.isNoticeBlocked)
  const { run: change } = useAction(switchAid)
  const { run: mend } = useAction(mendTracking)

  return (
    <Section title="From your pocket">
      {isSilenced && (
        <Notice
          icon="bell"
          kind="warning"
          message="Notifications are off, so no warning can reach you. Allow them."
          onPress={() => mend('allowAlertsOrOpenSettings')}
        />
      )}
      {POCKET_AIDS.map(aid => (
        <SwitchRow {...AID_ROWS[aid]} isOn={!muted.includes(aid)} key={aid} onChange={isOn => change(aid, isOn)} />
      ))}
    </Section>
  )
}
