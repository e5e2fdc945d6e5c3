import { ListRow } from '@components/ListRow'
import { Section } from '@components/Section'
import type { LiveRecords } from '@database/liveRecords'
import { LineLink } from '@modules/assets/LineLink'
import { linesOfAsset } from '@modules/assets/places'
import { useDerived } from '@modules/workspace/useRecords'
import { assetLabel } from '@pli/domain/assets/assetRef'
import type { Repair } from '@pli/domain/repairs/records'
import { isLive } from '@pli/domain/sync/fields'
import { router } from 'expo-router'
import { useCallback } from 'react'

import { openDirections } from '../utils/links'

function surroundingsOf(records: LiveRecords, repair: Repair) {
  const lines = linesOfAsset(records, repair)
    .flatMap(id => records.get('lines', id) ?? [])
    .filter(isLive)

  return { documents: lines.flatMap(line => records.where('documents', 'lineId', line.id)).filter(isLive), lines }
}

type PlaceRowsProps = { repair: Repair }

/** The asset, its line and that line's engineering documents. */
export function PlaceRows({ repair }: PlaceRowsProps) {
  const { assetId, assetType } = repair
  const { documents, lines } = useDerived(
    useCallback((records: LiveRecords) => surroundingsOf(records, repair), [repair])
  )

  return (
    <>
      <Section title="Where">
        {assetType !== 'line' && (
          <ListRow
            icon={assetType}
            onPress={() => router.push(`/asset/${assetType}/${assetId}`)}
            title={assetLabel(repair)}
          />
        )}
        {lines.map(line => (
          <LineLink key={line.id} line={line} />
        ))}
        <ListRow icon="navigation" onPress={() => openDirections(repair)} title="Directions from here" />
      </Section>
      {documents.length > 0 && (
        <Section title="Line documents">
          {documents.map(({ id, title }) => (
            <ListRow icon="file" key={id} onPress={() => router.push(`/viewer/${id}`)} title={title} />
          ))}
        </Section>
      )}
    </>
  )
}
