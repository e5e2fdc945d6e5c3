import { ListRow } from '@components/ListRow'
import { Sheet } from '@components/Sheet'
import { Tile } from '@components/Tile'
import { exportFile } from '@device/files/exportFile'
import { hasDecimalComma } from '@device/region'
import { useAction } from '@hooks/useAction'
import { liveByName } from '@modules/members/byName'
import { useIsLoaded } from '@modules/workspace/useRecords'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import type { ImportKind } from '@pli/domain/api/imports'
import { assetsCsv, assetsGeoJson, polesExport, substationsExport } from '@pli/domain/assets/exportAssets'
import { useState } from 'react'

type ExportTileProps = { kind: ImportKind }

export function ExportTile({ kind }: ExportTileProps) {
  const { records } = useWorkspace()
  const [isOpen, setIsOpen] = useState(false)
  // Half a list would import again as if the rest were missing.
  const isLoaded = useIsLoaded(kind)
  const title = kind === 'poles' ? 'Export lines and poles' : 'Export substations'

  const save = useAction(async (format: 'csv' | 'geojson') => {
    const assets =
      kind === 'poles'
        ? polesExport(records, liveByName(records.all('lines')))
        : substationsExport(liveByName(records.all('substations')))
    if (format === 'csv') await exportFile(`${kind}.csv`, 'text/csv', assetsCsv(assets, hasDecimalComma() ? ';' : ','))
    else await exportFile(`${kind}.geojson`, 'application/geo+json', assetsGeoJson(assets))
    setIsOpen(false)
  })

  return (
    <>
      <Tile icon="download" isDisabled={!isLoaded} label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)} title={title}>
          <ListRow icon="spreadsheet" onPress={() => save.run('csv')} subtitle="For a spreadsheet" title="CSV" />
          <ListRow icon="map" onPress={() => save.run('geojson')} subtitle="For a GIS" title="GeoJSON" />
        </Sheet>
      )}
    </>
  )
}
