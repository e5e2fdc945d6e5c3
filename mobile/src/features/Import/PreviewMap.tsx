import { MapCanvas } from '@modules/map/MapCanvas'
import type { MapPin } from '@modules/map/types'
import type { ImportedPoint, Preview } from '@pli/domain/api/imports'

type PreviewMapProps = { preview: Preview }

const HEIGHT = 280

function pinsOf(points: readonly ImportedPoint[], group: string): MapPin[] {
  const isSubstation = group === 'substation'

  return points.map(([label, lat, lon], index) => ({
    id: `${group}-${index}`,
    isSubstation,
    label,
    lat,
    lon,
    rating: 'uninspected'
  }))
}

export function PreviewMap({ preview: { columns, lines, sheet, substations } }: PreviewMapProps) {
  const paths = lines.map((line, index) => pinsOf(line.poles, String(index)))
  const pins = [...paths.flat(), ...pinsOf(substations, 'substation')]

  return (
    <MapCanvas
      fitKey={[sheet, columns.lat, columns.lon].join()}
      height={HEIGHT}
      label="Map of the file"
      paths={paths}
      pins={pins}
    />
  )
}
