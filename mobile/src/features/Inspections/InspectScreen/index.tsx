import { Chip } from '@components/Chip'
import { EmptyState } from '@components/EmptyState'
import { HiddenWhileTyping } from '@components/HiddenWhileTyping'
import { ListRow } from '@components/ListRow'
import { LongList } from '@components/LongList'
import { Screen } from '@components/Screen'
import { SearchField } from '@components/SearchField'
import { Section } from '@components/Section'
import { space } from '@constants/theme'
import type { LiveRecords } from '@database/liveRecords'
import { useNow } from '@hooks/useNow'
import { useSystemBack } from '@hooks/useSystemBack'
import { listDrafts, type Draft } from '@modules/evidence/drafts'
import { PositionPrompt } from '@modules/location/PositionPrompt'
import { useSteadyPosition } from '@modules/location/usePosition'
import { SyncBanner } from '@modules/workspace/SyncBanner'
import { useLocalValue } from '@modules/workspace/useLocalValue'
import { useAllRecords, useDerived, useIsLoaded } from '@modules/workspace/useRecords'
import { useMe, useWorkspace } from '@modules/workspace/useWorkspace'
import { isLive } from '@pli/domain/sync/fields'
import { useFocusEffect } from 'expo-router'
import { useCallback, useDeferredValue, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { headed, itemsFound, itemsOfLine, type Item } from './listItems'
import { DraftRow, SiteRow, WholeLineRow } from './rows'

/** The order holds still until the inspector has walked this far. */
const REORDER_AFTER_M = 30

/** Unsaved inspections and hazards, newest first. Read on coming to the front, not at each keystroke in a form above. */
function useDrafts(): Draft[] {
  const workspace = useWorkspace()
  const [drafts, setDrafts] = useState(() => listDrafts(workspace))
  useFocusEffect(useCallback(() => setDrafts(listDrafts(workspace)), [workspace]))

  return drafts
}

export function InspectScreen() {
  const { id: myId } = useMe()
  const now = useNow()
  const from = useSteadyPosition(REORDER_AFTER_M)
  const drafts = useDrafts()
  const isLoaded = useIsLoaded('poles')
  const lines = useAllRecords('lines')
  const [typed, setTyped] = useState('')
  const text = useDeferredValue(typed)
  const [lineId, setLineId] = useState<string>()
  const [wantsMine, setWantsMine] = useLocalValue('inspect-my-lines', false)
  const hasOwnLines = lines.some(line => isLive(line) && line.inspectorIds.includes(myId))
  const inspectorId = wantsMine && hasOwnLines ? myId : null
  const openLine = lines.find(line => line.id === lineId && isLive(line))
  const select = useCallback(
    (records: LiveRecords) =>
      openLine ? itemsOfLine(records, openLine.id) : itemsFound(records, { from, inspectorId, text }),
    [from, inspectorId, openLine, text]
  )
  const found = useDerived(select)
  const draftItems = drafts.map((draft, index): Item => ({ draft, id: `draft-${index}`, type: 'draft' }))
  const items = openLine || text ? found : [...headed('Not saved yet', draftItems), ...found]
  useSystemBack(!!openLine, () => setLineId(undefined))

  function renderItem({ item }: { item: Item }) {
    if (item.type === 'heading') return <Section title={item.title} />
    if (item.type === 'draft') return <DraftRow draft={item.draft} now={now} />
    if (item.type === 'site') return <SiteRow now={now} site={item.site} />
    if (item.type === 'wholeLine') return <WholeLineRow line={item.line} now={now} />

    return (
      <ListRow
        icon="line"
        isStrong
        onPress={() => setLineId(item.id)}
        title={item.line.name}
        value={`${item.line.voltageKv} kV`}
      />
    )
  }

  const empty = text ? (
    <EmptyState icon="search" message="Try a pole number, a line or a substation." title="Nothing matches" />
  ) : (
    <EmptyState
      icon="line"
      isLoading={!isLoaded}
      message="Lines show here once a coordinator has added them."
      title="Nothing to inspect yet"
    />
  )

  return (
    <Screen
      actions={
        hasOwnLines &&
        !openLine && <Chip isChecked={wantsMine} label="My lines" onPress={() => void setWantsMine(!wantsMine)} />
      }
      banner={<SyncBanner />}
      hasBack={!!openLine}
      isScrollable={false}
      isTab
      onBack={() => setLineId(undefined)}
      title={openLine?.name ?? 'Inspect'}
    >
      {!openLine && (
        <>
          <HiddenWhileTyping>
            <PositionPrompt purpose="to see the nearest poles first" />
          </HiddenWhileTyping>
          <View style={styles.search}>
            <SearchField
              label="Search assets"
              onChangeText={setTyped}
              placeholder="Pole, line or substation"
              value={typed}
            />
          </View>
        </>
      )}
      {items.length === 0 ? (
        empty
      ) : (
        <LongList
          data={items}
          getItemType={item => item.type}
          key={openLine?.id}
          keyExtractor={item => item.id}
          renderItem={renderItem}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.sm }
})
