import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { CountTabs } from '@components/CountTabs'
import { EmptyState } from '@components/EmptyState'
import { ListRow } from '@components/ListRow'
import { LongList } from '@components/LongList'
import { Notice } from '@components/Notice'
import { Screen } from '@components/Screen'
import { Text } from '@components/Text'
import { Tile } from '@components/Tile'
import { Unavailable } from '@components/Unavailable'
import type { LiveRecords } from '@database/liveRecords'
import { AccessNotes } from '@modules/assets/AccessNotes'
import { pathOfLine } from '@modules/assets/places'
import { InspectionRow } from '@modules/evidence/InspectionRow'
import { ResolvedHazards } from '@modules/evidence/ResolvedHazards'
import { distanceUnit } from '@modules/location/distanceUnit'
import { formatDistance } from '@modules/location/formatDistance'
import { RefusalNotice } from '@modules/workspace/RefusalNotice'
import { SyncBanner } from '@modules/workspace/SyncBanner'
import { useAllRecords, useDerived, useIsLoaded, useRecord, useRecordsWhere } from '@modules/workspace/useRecords'
import { useCan } from '@modules/workspace/useWorkspace'
import type { Line, Pole } from '@pli/domain/assets/records'
import type { Hazard, Inspection } from '@pli/domain/inspections/records'
import { distanceM, type Point } from '@pli/domain/location/geo'
import { isLive } from '@pli/domain/sync/fields'
import { formatCount } from '@utils/formatCount'
import { router } from 'expo-router'
import { useCallback, useState, type ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'

import { SubstationRow } from '../SubstationRow'
import { usePolesOfLine } from '../usePolesOfLine'
import { HazardRow, placeOn } from './HazardRow'
import { LineMap } from './LineMap'
import { PoleRow } from './PoleRow'

function InspectorsRow({ line }: { line: Line }) {
  const names = useAllRecords('members')
    .filter(member => member.removedAt === null && line.inspectorIds.includes(member.id))
    .map(member => member.name)

  return (
    <ListRow icon="users" title={names.length > 0 ? `Patrolled by ${names.join(', ')}` : 'No inspector assigned'} />
  )
}

type EndRowProps = { end: 'End' | 'Start'; substationId: string | null }

/** The substation before the first pole or after the last, if the line has one. */
function EndRow({ end, substationId }: EndRowProps) {
  const substation = useRecord('substations', substationId)

  return substation && isLive(substation) && <SubstationRow substation={substation} subtitle={`${end} of the line`} />
}

type LineDetailScreenProps = { attachButton: ReactNode; documents: ReactNode; lineId: string }
type Tab = 'documents' | keyof typeof EMPTY

const EMPTY = { hazards: 'No open hazards', inspections: 'No inspections yet', poles: 'No poles yet' }

/** What surely fits the header of a small phone, beside its tiles. A longer name stands in the page. */
const TITLE_LETTERS = 24

function describeSize(line: Line, poleCount: number, path: readonly Point[]): string {
  const size = `${line.voltageKv} kV · ${formatCount(poleCount, 'pole')}`
  const length = path.slice(1).reduce((sum, point, index) => sum + distanceM(path[index]!, point), 0)

  return length > 0 ? `${size} · ${formatDistance(length, distanceUnit())}` : size
}

export function LineDetailScreen({ attachButton, documents, lineId }: LineDetailScreenProps) {
  const line = useRecord('lines', lineId)
  const poles = usePolesOfLine(lineId)
  const path = useDerived(useCallback((records: LiveRecords) => pathOfLine(records, lineId), [lineId]))
  const inspections = [...useRecordsWhere('inspections', 'lineId', lineId)].sort(
    (a, b) => b.completedAt - a.completedAt
  )
  const hazards = useRecordsWhere('hazards', 'lineId', lineId)
    .filter(hazard => hazard.status === 'open')
    .sort((a, b) => b.createdAt - a.createdAt)
  const documentCount = useRecordsWhere('documents', 'lineId', lineId).filter(isLive).length
  const isCurrent = !!line && isLive(line)
  const [chosenTab, setTab] = useState<Tab>('poles')
  const [isReordering, setIsReordering] = useState(false)
  const tab = isCurrent || chosenTab === 'hazards' ? chosenTab : 'inspections'
  const [areLinesLoaded, isTabLoaded] = [useIsLoaded('lines'), useIsLoaded(tab)]
  const [canEdit, canInspect] = [useCan('editAssets'), useCan('inspect')]
  const { fontScale } = useWindowDimensions()
  const name = line?.name ?? inspections[0]?.lineName ?? 'Line'
  const isLongName = name.length * fontScale > TITLE_LETTERS
  const rows: readonly (Hazard | Inspection | Pole)[] = { documents: [], hazards, inspections, poles }[tab]

  if (!line && inspections.length === 0) {
    return (
      <Unavailable
        icon="line"
        isLoading={!areLinesLoaded}
        message="It may have been deleted."
        title="This line is not here"
      />
    )
  }

  function renderFooter() {
    if (isReordering) return <Button isWide label="Finish reordering" onPress={() => setIsReordering(false)} />
    if (canEdit && tab === 'documents') return attachButton
    if (canEdit) {
      return (
        <ButtonRow>
          {tab === 'poles' && poles.length > 1 && (
            <Button icon="sort" label="Reorder" onPress={() => setIsReordering(true)} variant="secondary" />
          )}
          <Button
            icon="add"
            isWide
            label="Add pole"
            onPress={() => router.push({ params: { lineId }, pathname: '/pole/new' })}
          />
        </ButtonRow>
      )
    }

    return (
      canInspect && (
        <ButtonRow>
          <Button
            label="Add hazard"
            onPress={() => router.push({ params: { assetIds: lineId, assetType: 'line' }, pathname: '/hazard/new' })}
            variant="secondary"
          />
          <Button icon="inspect" isWide label="Inspect line" onPress={() => router.push(`/inspect/line/${lineId}`)} />
        </ButtonRow>
      )
    )
  }

  const header = (
    <>
      {isLongName && (
        <Block>
          <Text role="heading" variant="strong">
            {name}
          </Text>
        </Block>
      )}
      {isCurrent && poles.length > 0 && <LineMap lineId={lineId} path={path} />}
      <CountTabs
        onChange={setTab}
        tabs={[
          ...(isCurrent
            ? [
                { count: poles.length, label: 'Poles', value: 'poles' as const },
                { count: documentCount, label: 'Documents', value: 'documents' as const }
              ]
            : []),
          { count: inspections.length, label: 'Inspections', value: 'inspections' },
          { count: hazards.length, label: 'Hazards', value: 'hazards' }
        ]}
        value={tab}
      />
      {isCurrent && tab === 'poles' && <AccessNotes assetId={lineId} assetType="line" />}
      {isCurrent && tab === 'poles' && <EndRow end="Start" substationId={line.startSubstationId} />}
      {isCurrent && tab === 'inspections' && <InspectorsRow line={line} />}
      {tab === 'documents' && documents}
    </>
  )

  return (
    <Screen
      actions={
        isCurrent && (
          <>
            {poles.length > 0 && (
              <Tile
                icon="navigation"
                label="Directions"
                onPress={() => router.push({ params: { assetId: lineId, assetType: 'line' }, pathname: '/directions' })}
              />
            )}
            {canEdit && <Tile icon="pencil" label="Edit line" onPress={() => router.push(`/line/${lineId}/edit`)} />}
          </>
        )
      }
      banner={
        <>
          <SyncBanner />
          <RefusalNotice recordId={lineId} />
          {!isCurrent && <Notice icon="trash" message="This line was deleted. Its history stays." />}
        </>
      }
      footer={isCurrent && renderFooter()}
      isScrollable={false}
      subtitle={isCurrent ? describeSize(line, poles.length, path) : undefined}
      title={isLongName ? 'Line' : name}
    >
      <LongList
        data={isReordering ? poles : rows}
        extraData={isReordering}
        getItemType={row => ('position' in row ? 'pole' : 'worst' in row ? 'inspection' : 'hazard')}
        keyExtractor={row => row.id}
        ListEmptyComponent={
          tab === 'documents' ? null : (
            <EmptyState isLoading={!isTabLoaded} title={isTabLoaded ? EMPTY[tab] : 'Still syncing'} />
          )
        }
        ListFooterComponent={
          isCurrent && tab === 'poles' && !isReordering ? (
            <EndRow end="End" substationId={line.endSubstationId} />
          ) : tab === 'hazards' ? (
            <ResolvedHazards assetId={lineId} />
          ) : null
        }
        ListHeaderComponent={isReordering ? null : header}
        renderItem={({ index, item }) => {
          if ('position' in item) return <PoleRow index={index} isReordering={isReordering} pole={item} poles={poles} />

          return 'worst' in item ? (
            <InspectionRow inspection={item} title={placeOn(item)} />
          ) : (
            <HazardRow hazard={item} />
          )
        }}
      />
    </Screen>
  )
}
