import { HiddenWhileTyping } from '@components/HiddenWhileTyping'
import { Header } from '@components/Screen/Header'
import { SearchField } from '@components/SearchField'
import { Tile } from '@components/Tile'
import { colors, sizes } from '@constants/theme'
import { useAction } from '@hooks/useAction'
import { useIsWide } from '@hooks/useIsWide'
import { PositionPrompt } from '@modules/location/PositionPrompt'
import { useIsLoaded } from '@modules/workspace/useRecords'
import { useCan, useMe, useWorkspace } from '@modules/workspace/useWorkspace'
import type { Repair } from '@pli/domain/repairs/records'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { AssignSheet } from '../AssignSheet'
import { FilterSheet } from '../FilterSheet'
import { useRepairAnswer } from '../hooks/useRepairAnswer'
import { filterKey, type ChangeFilter } from '../hooks/useRepairFilter'
import { useSelection } from '../hooks/useSelection'
import { useShortcuts } from '../hooks/useShortcuts'
import { useSteadyRows } from '../hooks/useSteadyRows'
import { countCriteria, isNarrowed, type RepairFilter } from '../query/filter'
import { queueFor } from '../query/queues'
import { needsPosition } from '../query/repairQuery'
import { exportRepairs } from '../useCases/exportRepairs'
import { AssignBar } from './AssignBar'
import { EmptyQueue } from './EmptyQueue'
import { FilterChips } from './FilterChips'
import { LateWork } from './LateWork'
import { MoreSheet } from './MoreSheet'
import { QueueTabs } from './QueueTabs'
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
  const { records } = useWorkspace()
  const queue = queueFor(useMe().role, filter.queue)
  const isCoordinator = useCan('coordinateRepairs')
  const isWide = useIsWide()
  const answer = useRepairAnswer(filter)
  const { counts, now, position, repairs } = answer
  const key = filterKey(filter) + queue
  // A first sync brings the poles after the repairs, and an order made without them is not one to hold.
  const lacksPoles = !useIsLoaded('poles') && filter.sort === 'line'
  const steady = useSteadyRows(repairs, `${key} ${lacksPoles}`, position)
  const selection = useSelection(key)
  const [isMap, setIsMap] = useState(false)
  const [isSearching, setIsSearching] = useState(false)
  const [sheet, setSheet] = useState<'filter' | 'more'>()
  const [toAssign, setToAssign] = useState<Repair[]>()
  const hasSearch = isSearching || filter.search !== ''
  const criteria = countCriteria(filter)
  const wider = (['all', 'history'] as const).find(each => counts[each])
  const elsewhere =
    wider && repairs.length === 0 && isNarrowed(filter) ? { count: counts[wider]!, queue: wider } : undefined
  const shared = { filterKey: key, now, onAssign: setToAssign, onOpen }
  const closeSheet = () => setSheet(undefined)

  const { run: exportList } = useAction(() => exportRepairs(records, repairs))

  function search(text: string): void {
    // Keeps a remembered search's field open when its last letter is deleted.
    setIsSearching(true)
    onChange({ search: text })
  }

  function toggleSearch(): void {
    setIsSearching(!hasSearch)
    if (filter.search !== '') onChange({ search: '' })
  }

  useShortcuts({ '/': () => setIsSearching(true) })

  const tiles = (
    <>
      <Tile icon="search" isActive={hasSearch} label={hasSearch ? 'Close search' : 'Search'} onPress={toggleSearch} />
      <Tile count={criteria} icon="filter" label="Filter and sort" onPress={() => setSheet('filter')} />
      <Tile
        icon={isMap ? 'list' : 'map'}
        label={isMap ? 'Show as list' : 'Show as map'}
        onPress={() => setIsMap(!isMap)}
      />
      {isCoordinator && isWide && <Tile icon="download" label="Export as CSV" onPress={exportList} />}
    </>
  )

  return (
    <>
      <Header actions={tiles} title="Repairs" />
      <HiddenWhileTyping>
        <SyncBand />
      </HiddenWhileTyping>
      {hasSearch && (
        <SearchField
          autoFocus={isSearching}
          label="Search repairs"
          onChangeText={search}
          placeholder="Number, pole, line or note"
          value={filter.search}
        />
      )}
      <View style={styles.queues}>
        <View style={styles.fill}>
          <QueueTabs counts={counts} onChange={value => onChange({ queue: value })} queue={queue} />
        </View>
        <View style={styles.more}>
          <Tile icon="more" isBare label="More" onPress={() => setSheet('more')} />
        </View>
      </View>
      {(isWide || criteria > 0 || filter.sort !== 'priority') && (
        <FilterChips filter={filter} onChange={onChange} onEdit={() => setSheet('filter')} />
      )}
      <HiddenWhileTyping>
        {needsPosition(filter) && <PositionPrompt purpose="to filter and sort by distance" />}
      </HiddenWhileTyping>
      {isMap ? (
        <RepairsMap {...shared} repairs={repairs} />
      ) : (
        <RepairList
          {...shared}
          empty={<EmptyQueue elsewhere={elsewhere} filter={filter} onChange={onChange} queue={queue} />}
          footer={queue === 'mine' ? <LateWork onOpen={onOpen} /> : null}
          openId={openId}
          selection={selection}
          steady={steady}
        />
      )}
      <HiddenWhileTyping>
        {isCoordinator && !isMap && <AssignBar onAssign={setToAssign} repairs={repairs} selection={selection} />}
      </HiddenWhileTyping>
      {sheet === 'filter' && (
        <FilterSheet
          count={repairs.length}
          elsewhere={elsewhere}
          filter={filter}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
      {sheet === 'more' && (
        <MoreSheet answer={answer} filter={filter} onChange={onChange} onClose={closeSheet} onExport={exportList} />
      )}
      {toAssign && <AssignSheet onAssigned={selection.end} onClose={() => setToAssign(undefined)} repairs={toAssign} />}
    </>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  more: { borderBottomWidth: sizes.hairline, borderColor: colors.hairline, justifyContent: 'center' },
  queues: { flexDirection: 'row' }
})
