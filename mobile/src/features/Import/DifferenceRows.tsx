import { Button } from '@components/Button'
import { ChoiceRow } from '@components/ChoiceRow'
import { ListRow } from '@components/ListRow'
import { distanceUnit } from '@modules/location/distanceUnit'
import { formatDistance } from '@modules/location/formatDistance'
import { useRecordsWhere } from '@modules/workspace/useRecords'
import { tickOf, type Differences, type Edit } from '@pli/domain/assets/importing/compareSites'
import type { Site, StoredSite } from '@pli/domain/assets/importing/matchSites'
import { distanceM, type Point } from '@pli/domain/location/geo'
import { isClosed } from '@pli/domain/repairs/status'
import { formatCount } from '@utils/formatCount'
import { useState } from 'react'

export type Ticks = { onToggle: (tick: string) => void; ticked: ReadonlySet<string> }

type DifferenceRowsProps = Ticks & {
  differences: Differences & { reordered?: StoredSite[] }
  thing: 'pole' | 'substation'
}
type TickRowProps = Ticks & { action: 'delete' | 'move'; reason: string; stored: StoredSite; title: string }

const PAGE = 5

function between(from: Point, to: Point): string {
  return formatDistance(distanceM(from, to), distanceUnit())
}

function TickRow({ action, onToggle, reason, stored, ticked, title }: TickRowProps) {
  const unclosed = useRecordsWhere('repairs', 'assetId', stored.id).filter(repair => !isClosed(repair)).length
  const tick = tickOf(action, stored)

  return (
    <ChoiceRow
      isChecked={ticked.has(tick)}
      onPress={() => onToggle(tick)}
      subtitle={unclosed > 0 ? `${reason} It has ${formatCount(unclosed, 'unclosed repair')}.` : reason}
      title={title}
    />
  )
}

/** Each way in which the file differs from one line or from the substations. What needs a tick comes first. */
export function DifferenceRows({ differences, thing, ...ticks }: DifferenceRowsProps) {
  const { added, doubted, edits, missing, reordered = [] } = differences
  const [shown, setShown] = useState(PAGE)
  const isPole = thing === 'pole'
  const nameOf = ({ label }: Site) => (isPole ? `pole ${label}` : label)
  const titleOf = ({ label }: Site) => (isPole ? `Pole ${label}` : label)
  const doubtedIds = new Set(doubted.map(each => each.stored.id))
  const certain = edits.filter(edit => !doubtedIds.has(edit.stored.id))
  const rest = [doubted, missing, certain, reordered, added].reduce(
    (sum, list) => sum + Math.max(0, list.length - shown),
    0
  )

  function describe({ label, place, stored, utilityId }: Edit): string {
    return [
      label && `${isPole ? 'Renumbered' : 'Renamed'} to ${label}`,
      place && `Moved by ${between(stored, place)}`,
      utilityId && `Gets the asset ID ${utilityId}`
    ]
      .filter(Boolean)
      .join(' · ')
  }

  return (
    <>
      {doubted.slice(0, shown).map(({ place, stored }) => (
        <TickRow
          {...ticks}
          action="move"
          key={stored.id}
          reason={`Its history would go with it. Tick only if it is the same ${isPole ? 'tower' : 'site'}.`}
          stored={stored}
          title={`Move ${nameOf(stored)} by ${between(stored, place)}`}
        />
      ))}
      {missing.slice(0, shown).map(stored => (
        <TickRow
          {...ticks}
          action="delete"
          key={stored.id}
          reason="Missing from the rows that were read. It stays unless you tick it."
          stored={stored}
          title={`Delete ${nameOf(stored)}`}
        />
      ))}
      {certain.slice(0, shown).map(edit => (
        <ListRow icon="pencil" key={edit.stored.id} subtitle={describe(edit)} title={titleOf(edit.stored)} />
      ))}
      {reordered.slice(0, shown).map(pole => (
        <ListRow icon="sort" key={pole.id} subtitle="Changes its place in the order" title={titleOf(pole)} />
      ))}
      {added.slice(0, shown).map(site => (
        <ListRow icon="add" key={site.label} subtitle="New" title={titleOf(site)} />
      ))}
      {rest > 0 && (
        <Button
          label={`Show more (${rest.toLocaleString('en-US')})`}
          onPress={() => setShown(shown * 4)}
          variant="quiet"
        />
      )}
    </>
  )
}
