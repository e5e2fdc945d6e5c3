import { HiddenWhileTyping } from '@components/HiddenWhileTyping'
import { Header } from '@components/Screen/Header'
import { Tile } from '@components/Tile'
import { useIsWide } from '@hooks/useIsWide'
import { PositionPrompt } from '@modules/location/PositionPrompt'
import { NoticeBand } from '@modules/notices/NoticeBand'
import { useIsLoaded } from '@modules/workspace/useRecords'
import { useCan, useMe } from '@modules/workspace/useWorkspace'
import type { Repair } from '@pli/domain/repairs/records'
import { useState } from 'react'

import { AssignSheet } from '../AssignSheet'
import { ExportSheet } from '../Export/ExportSheet'
import { FilterSheet } from '../FilterSheet'
import { useRepairAnswer } from '../hooks/useRepairAnswer'
import { filterKey, type ChangeFilter } from '../hooks/useRepairFilter'
import { useSelection } from '../hooks/useSelection'
import { useShortcuts } from '../hooks/useShortcuts'
import { useSteadyRows } from '../hooks/useSteadyRows'
import { countCriteria, isNarrowed, type RepairFilter } from '../query/filter'
import { queueFor } from '../query/queues'
import { needsPosition } from '../query/repairQuery'
import { Readiness } from '../Readiness'
import { ActionBar } from './ActionBar'
import { EmptyQueue } from './EmptyQueue'
import { LateWork } from './LateWork'
import { ListControls } from './ListControls'
import { MoreSheet } from './MoreSheet'
import { RepairList } from './RepairList'
import { RepairsMap } from './RepairsMap'
import { SyncBand } from './SyncBand'

type WorkListProps = {
  filter: RepairFilter
  onChange: ChangeFilter
  onOpen: (id: string) => void
  openId: string | null | undefined
}

/** The queues, as a list or a map, with everything that narrows them or acts on them. */
export function WorkList({ filter, onChange, onOpen, openId }: WorkListProps) {
  const queue = queueFor(useMe().role, filter.queue)
  const isCoordinator = useCan('coordinateRepairs')
  const isWide = useIsWide()
  const { counts, now, position, repairs } = useRepairAnswer(filter)
  const key = filterKey(filter) + queue
  // A first sync brings the poles after the repairs, and an order made without them is not one to hold.
  const lacksPoles = !useIsLoaded('poles') && filter.sort === 'line'
  const steady = useSteadyRows(repairs, `${key} ${lacksPoles}`, position, now)
  const selection = useSelection(steady.rows)
  const [isMap, setIsMap] = useState(false)
  /** How often the search was asked for since it opened. Null while it is closed. */
  const [searchRequests, setSearchRequests] = useState<number | null>(null)
  const [sheet, setSheet] = useState<'export' | 'filter' | 'more'>()
  const [toAssign, setToAssign] = useState<Repair[]>()
  const hasSearch = searchRequests !== null || filter.search !== ''
  const wider = (['all', 'history'] as const).find(each => counts[each])
  const elsewhere =
    wider && repairs.length === 0 && isNarrowed(filter) ? { count: counts[wider]!, queue: wider } : undefined
  const shared = { now, onAssign: setToAssign, onOpen }
  const closeSheet = () => setSheet(undefined)
  const openSearch = () => setSearchRequests((searchRequests ?? 0) + 1)

  function search(text: string): void {
    // Keeps a remembered search's field open when its last letter is deleted.
    setSearchRequests(searchRequests ?? 0)
    onChange({ search: text })
  }

  function closeSearch(): void {
    setSearchRequests(null)
    if (filter.search !== '') onChange({ search: '' })
  }

  useShortcuts({ '/': openSearch })

  const tiles = (
    <>
      <Tile
        icon="search"
        isActive={hasSearch}
        label={hasSearch ? 'Close search' : 'Search'}
        onPress={hasSearch ? closeSearch : openSearch}
      />
      <Tile count={countCriteria(filter)} icon="filter" label="Filter and sort" onPress={() => setSheet('filter')} />
      <Tile
        icon={isMap ? 'list' : 'map'}
        label={isMap ? 'Show as list' : 'Show as map'}
        onPress={() => setIsMap(!isMap)}
      />
      {isCoordinator && isWide && <Tile icon="download" label="Export" onPress={() => setSheet('export')} />}
    </>
  )

  return (
    <>
      <Header actions={tiles} title="Repairs" />
      <HiddenWhileTyping>
        <SyncBand />
      </HiddenWhileTyping>
      <ListControls
        counts={counts}
        filter={filter}
        onChange={onChange}
        onOpenSheet={setSheet}
        queue={queue}
        search={hasSearch ? { onChange: search, requests: searchRequests ?? 0 } : null}
      />
      <HiddenWhileTyping>
        {needsPosition(filter) && <PositionPrompt purpose="to filter and sort by distance" />}
      </HiddenWhileTyping>
      {isMap ? (
        <RepairsMap {...shared} filterKey={key} repairs={repairs} />
      ) : (
        <RepairList
          {...shared}
          empty={<EmptyQueue elsewhere={elsewhere} filter={filter} onChange={onChange} queue={queue} />}
          filter={filter}
          footer={queue === 'mine' ? <LateWork onOpen={onOpen} /> : null}
          header={
            queue === 'mine' || queue === 'crew' ? (
              <HiddenWhileTyping>
                <Readiness />
              </HiddenWhileTyping>
            ) : null
          }
          onChange={onChange}
          openId={openId}
          selection={selection}
          steady={steady}
        />
      )}
      <HiddenWhileTyping>
        {/* Under the list, since above it a notice that arrives would move every row. */}
        <NoticeBand />
        {isCoordinator && !isMap && <ActionBar holds={filter.holds} repairs={repairs} selection={selection} />}
      </HiddenWhileTyping>
      {sheet === 'filter' && (
        <FilterSheet
          count={repairs.length}
          elsewhere={elsewhere}
          filter={filter}
          onChange={onChange}
          onClose={closeSheet}
          queue={queue}
        />
      )}
      {sheet === 'more' && (
        <MoreSheet
          counts={counts}
          filter={filter}
          onChange={onChange}
          onClose={closeSheet}
          onExport={() => setSheet('export')}
        />
      )}
      {sheet === 'export' && <ExportSheet onClose={closeSheet} rows={isMap ? repairs : steady.rows} />}
      {toAssign && <AssignSheet onClose={() => setToAssign(undefined)} repairs={toAssign} />}
    </>
  )
}
