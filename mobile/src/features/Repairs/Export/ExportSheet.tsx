import { ListRow } from '@components/ListRow'
import { Notice } from '@components/Notice'
import { Sheet } from '@components/Sheet'
import type { LiveRecords } from '@database/liveRecords'
import { exportFile } from '@device/files/exportFile'
import { deviceZone, hasDecimalComma } from '@device/region'
import { useAction } from '@hooks/useAction'
import { useSyncStatus } from '@modules/workspace/syncStatus'
import { useDerived } from '@modules/workspace/useRecords'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import type { Separator } from '@pli/domain/csv'
import type { Repair } from '@pli/domain/repairs/records'
import { repairsCsv } from '@pli/domain/repairs/reports/repairsCsv'
import { repairsGeoJson } from '@pli/domain/repairs/reports/repairsGeoJson'
import { formatCount } from '@utils/formatCount'
import dayjs from 'dayjs'
import { useCallback } from 'react'

import { RecordRow } from './RecordRow'

type ExportSheetProps = { onClose: () => void; rows: readonly Repair[] }

/** Exports the rows that are on screen, in their order, and each as it reads there now. */
export function ExportSheet({ onClose, rows }: ExportSheetProps) {
  const { records } = useWorkspace()
  const repairs = useDerived(
    useCallback((live: LiveRecords) => rows.map(row => live.get('repairs', row.id) ?? row), [rows])
  )
  const isCopying = useSyncStatus(status => status.copyProgress !== null)
  const isDisabled = isCopying || repairs.length === 0
  const name = `repairs-${dayjs().format('YYYY-MM-DD')}`

  const csv = useAction((separator: Separator) =>
    exportFile(
      `${name}.csv`,
      'text/csv',
      repairsCsv(records, repairs, { now: Date.now(), zone: deviceZone() }, separator)
    )
  )
  const geoJson = useAction(() =>
    exportFile(`${name}.geojson`, 'application/geo+json', repairsGeoJson(records, repairs, Date.now()))
  )

  return (
    <Sheet onClose={onClose} subtitle={formatCount(repairs.length, 'repair')} title="Export">
      {isCopying && (
        <Notice icon="download" message="Your company’s data is still arriving. Export once it is all here." />
      )}
      {repairs.length === 0 && <Notice icon="info" message="The list is empty, so there is nothing to export." />}
      <ListRow
        disabled={isDisabled}
        icon="spreadsheet"
        onPress={() => csv.run(hasDecimalComma() ? ';' : ',')}
        subtitle={hasDecimalComma() ? 'With semicolons, as Excel expects in your region' : 'For a spreadsheet'}
        title="Export as CSV"
      />
      {hasDecimalComma() && (
        <ListRow
          disabled={isDisabled}
          icon="spreadsheet"
          onPress={() => csv.run(',')}
          subtitle="For other programs"
          title="Export as CSV with commas"
        />
      )}
      <ListRow disabled={isDisabled} icon="map" onPress={geoJson.run} subtitle="For a GIS" title="Export as GeoJSON" />
      <RecordRow repairs={repairs} />
    </Sheet>
  )
}
