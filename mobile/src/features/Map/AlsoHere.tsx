import { ListRow } from '@components/ListRow'
import { Section } from '@components/Section'
import { SeverityTag } from '@modules/evidence/SeverityTag'
import type { MapPin } from '@modules/map/types'
import { useRecord } from '@modules/workspace/useRecords'
import { distanceM } from '@pli/domain/location/geo'

/** The width of a tower, and the error of its survey. */
const SAME_PLACE_M = 15
/** A cheap first test, well over that distance. */
const SAME_PLACE_DEGREES = 0.001

type AlsoHereProps = { onSelect: (id: string) => void; pin: MapPin; pins: readonly MapPin[] }

function PinRow({ onSelect, pin }: Omit<AlsoHereProps, 'pins'>) {
  const pole = useRecord('poles', pin.id)
  const line = useRecord('lines', pin.lineId ?? pole?.lineId)

  return (
    <ListRow
      onPress={() => onSelect(pin.id)}
      subtitle={line?.name}
      title={pin.label ?? ''}
      trailing={<SeverityTag rating={pin.rating} />}
    />
  )
}

/** The pins that lie under this one, as the two circuits of one tower do. No zoom would part them. */
export function AlsoHere({ onSelect, pin, pins }: AlsoHereProps) {
  const others = pins.filter(
    other =>
      Math.abs(other.lat - pin.lat) < SAME_PLACE_DEGREES && other !== pin && distanceM(other, pin) <= SAME_PLACE_M
  )
  if (others.length === 0) return null

  return (
    <Section title="Also here">
      {others.map(other => (
        <PinRow key={other.id} onSelect={onSelect} pin={other} />
      ))}
    </Section>
  )
}
