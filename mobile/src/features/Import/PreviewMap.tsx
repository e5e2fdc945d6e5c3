import { MapCanvas } from '@modules/map/MapCanvas'
import type { MapPin } from '@modules/map/types'
import type { ImportPlan } from '@pli/domain/assets/importing/planImport'

type PreviewMapProps = { plan: ImportPlan }

const HEIGHT = 280

function pinsOf(sites: ImportPlan['lines'][number]['path'], group: string): MapPin[] {
  const isSubstation = group === 'substation'

  return sites.map(({ label, lat, lon }, index) => ({
    id: `${group}-${index}`,
    isSubstation,
    label: isSubstation ? label : `Pole ${label}`,
    lat,
    lon,
    rating: 'uninspected'
  }))
}

/** The file's lines or the substations as they will be stored, with the poles that stay and without the deleted. */
export function PreviewMap({ plan: { lines, substations } }: PreviewMapProps) {
  const paths = lines.map((line, index) => pinsOf(line.path, String(index)))
  const pins = [...paths.flat(), ...pinsOf(substations?.sites ?? [], 'substation')]

  return (
    <MapCanvas
      fitKey={[pins.length, pins[0]?.lat, pins[0]?.lon].join()}
      height={HEIGHT}
      label="Map of what will be stored"
      paths={paths}
      pins={pins}
    />
  )
}
