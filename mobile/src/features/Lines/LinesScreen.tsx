import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { CountTabs, type CountTab } from '@components/CountTabs'
import { EmptyState } from '@components/EmptyState'
import { LongList } from '@components/LongList'
import { showToast } from '@components/Overlays/overlays'
import { Screen } from '@components/Screen'
import { SearchField } from '@components/SearchField'
import { Tile } from '@components/Tile'
import { useIsWide } from '@hooks/useIsWide'
import { useNow } from '@hooks/useNow'
import { useSystemBack } from '@hooks/useSystemBack'
import { liveByName } from '@modules/members/byName'
import { SyncBanner } from '@modules/workspace/SyncBanner'
import { useAllRecords, useIsLoaded } from '@modules/workspace/useRecords'
import { useCan, useMe, useWorkspace } from '@modules/workspace/useWorkspace'
import { LIMITS } from '@pli/domain/api/limits'
import type { Line, Substation } from '@pli/domain/assets/records'
import { formatCount } from '@utils/formatCount'
import { matching } from '@utils/matching'
import { router } from 'expo-router'
import { useState } from 'react'

import { ExportTile } from './ExportTile'
import { LineRow } from './LineRow'
import { SubstationRow } from './SubstationRow'
import { findLines } from './useCases/findLines'

type Tab = 'lines' | 'mine' | 'substations'

export function LinesScreen() {
  const { records } = useWorkspace()
  const me = useMe()
  const now = useNow()
  const isWide = useIsWide()
  const [canEdit, canInspect] = [useCan('editAssets'), useCan('inspect')]
  const lines = liveByName(useAllRecords('lines'))
  const substations = liveByName(useAllRecords('substations'))
  const [chosenTab, setTab] = useState<Tab>('mine')
  const [search, setSearch] = useState('')
  const [ticked, setTicked] = useState<string[]>()

  const mine = canInspect ? lines.filter(line => line.inspectorIds.includes(me.id)) : []
  const tab = chosenTab === 'mine' && mine.length === 0 ? 'lines' : chosenTab
  const isOfLines = tab !== 'substations'
  const kind = isOfLines ? 'poles' : 'substations'
  const isLoaded = useIsLoaded(isOfLines ? 'lines' : 'substations')
  const all: readonly (Line | Substation)[] = { lines, mine, substations }[tab]
  const shown: typeof all = isOfLines
    ? findLines(records, tab === 'mine' ? mine : lines, search)
    : matching(substations, search, ({ name, utilityId }) => `${name} ${utilityId ?? ''}`)
  const selected = canInspect && isOfLines ? ticked?.filter(id => lines.some(line => line.id === id)) : undefined
  const tabs: CountTab<Tab>[] = [
    ...(mine.length > 0 ? [{ count: mine.length, label: 'My lines', value: 'mine' as const }] : []),
    { count: lines.length, label: 'All lines', value: 'lines' },
    { count: substations.length, label: 'Substations', value: 'substations' }
  ]
  useSystemBack(!!selected, () => setTicked(undefined))

  function toggle(id: string): void {
    const current = selected ?? []
    if (current.includes(id)) setTicked(current.filter(each => each !== id))
    else if (current.length < LIMITS.linesPerHazard) setTicked([...current, id])
    else showToast(`One hazard covers up to ${LIMITS.linesPerHazard} lines.`, 'danger')
  }

  function addHazard(): void {
    router.push({ params: { assetIds: selected!.join(), assetType: 'line' }, pathname: '/hazard/new' })
    setTicked(undefined)
  }

  function renderFooter() {
    if (selected)
      return (
        <Button
          icon="warning"
          isDisabled={selected.length === 0}
          isWide
          label="Add hazard to selected"
          onPress={addHazard}
        />
      )

    return (
      canEdit && (
        <ButtonRow>
          <Button
            icon="upload"
            label="Import"
            onPress={() => router.push(`/import-assets?kind=${kind}`)}
            variant="secondary"
          />
          <Button
            icon="add"
            isWide={!isWide}
            label={isOfLines ? 'Add line' : 'Add substation'}
            onPress={() => router.push(isOfLines ? '/line/new' : '/substation/new')}
          />
        </ButtonRow>
      )
    )
  }

  function renderEmpty() {
    const things = isOfLines ? 'lines' : 'substations'
    if (all.length > 0)
      return (
        <EmptyState icon="search" message="Check the spelling, or try part of the name." title={`No ${things} match`} />
      )
    if (!isLoaded) return <EmptyState isLoading title={`Fetching your ${things}`} />
    const message = canEdit
      ? 'Add the first one, or import them from a spreadsheet or a map file.'
      : 'They appear here once a coordinator adds them.'

    return <EmptyState icon={isOfLines ? 'line' : 'substation'} message={message} title={`No ${things} yet`} />
  }

  return (
    <Screen
      actions={
        <>
          {canEdit && all.length > 0 && <ExportTile kind={kind} />}
          {canInspect && isOfLines && lines.length > 0 && (
            <Tile
              icon={selected ? 'close' : 'select'}
              label={selected ? 'Stop selecting' : 'Select lines'}
              onPress={() => setTicked(selected ? undefined : [])}
            />
          )}
        </>
      }
      banner={<SyncBanner />}
      footer={renderFooter()}
      isFullWidth
      isScrollable={false}
      isTab
      subtitle={selected && `${formatCount(selected.length, 'line')} selected`}
      title="Lines"
    >
      <CountTabs onChange={setTab} tabs={tabs} value={tab} />
      {all.length > 0 && (
        <Block>
          <SearchField
            label={isOfLines ? 'Search lines' : 'Search substations'}
            onChangeText={setSearch}
            value={search}
          />
        </Block>
      )}
      {shown.length === 0 ? (
        renderEmpty()
      ) : (
        <LongList
          data={shown}
          extraData={[now, selected]}
          key={tab}
          keyExtractor={asset => asset.id}
          renderItem={({ item }) =>
            'voltageKv' in item ? (
              <LineRow
                isChecked={selected?.includes(item.id)}
                line={item}
                now={now}
                onToggle={canInspect ? toggle : undefined}
              />
            ) : (
              <SubstationRow substation={item} />
            )
          }
        />
      )}
    </Screen>
  )
}
