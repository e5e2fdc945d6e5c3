import { Distance } from '@modules/location/Distance'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import type { Repair } from '@pli/domain/repairs/records'

import { placeOf } from '../query/places'

type RepairDistanceProps = { repair: Repair }

export function RepairDistance({ repair }: RepairDistanceProps) {
  const { records } = useWorkspace()

  return <Distance to={from => placeOf(records, repair, from)} />
}
