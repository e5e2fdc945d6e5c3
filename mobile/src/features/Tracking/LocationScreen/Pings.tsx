import { Button } from '@components/Button'
import { ListRow } from '@components/ListRow'
import { askToConfirm } from '@components/Overlays/overlays'
import { Section } from '@components/Section'
import { useAction } from '@hooks/useAction'
import { useNow } from '@hooks/useNow'
import { distanceUnit } from '@modules/location/distanceUnit'
import { formatCoordinates } from '@modules/location/formatCoordinates'
import { formatDistance } from '@modules/location/formatDistance'
import { erasePings } from '@modules/location/tracking/switchTracking'
import { useTracking } from '@modules/location/tracking/tracking'
import type { Fix } from '@pli/domain/location/geo'
import { formatCount } from '@utils/formatCount'
import { formatMoment } from '@utils/formatTime'
import { router } from 'expo-router'

async function confirmErase(): Promise<void> {
  const question = {
    confirmLabel: 'Erase pings',
    isDestructive: true,
    message: 'Tracking stays on and starts a new trail. The truck’s place is forgotten too.',
    title: 'Erase your pings?'
  }
  if (await askToConfirm(question)) erasePings()
}

function describePlace({ accuracyM, lat, lon }: Fix): string {
  const accuracy = accuracyM === null ? '' : ` · ±${formatDistance(accuracyM, distanceUnit())}`

  return formatCoordinates({ lat, lon }) + accuracy
}

export function Pings() {
  const pings = useTracking(state => state.filter.pings)
  const { run: erase } = useAction(confirmErase)
  const now = useNow()
  const last = pings.at(-1)

  return (
    <Section
      action={last && <Button icon="trash" label="Erase" onPress={erase} variant="quiet" />}
      empty={!last && 'No pings yet. The first comes with the next precise position.'}
      title="Your pings"
    >
      {last && (
        <>
          <ListRow subtitle={describePlace(last)} title="Last ping" value={formatMoment(last.at, now)} />
          <ListRow title="Last 24 hours" value={formatCount(pings.length, 'ping')} />
          <ListRow onPress={() => router.dismissTo('/map')} title="See this shift’s trail on the map" />
        </>
      )}
    </Section>
  )
}
