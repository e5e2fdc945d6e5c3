import { Distance } from '@components/Distance'
import { useWorkspace } from '@hooks/useWorkspace'
import type { Repair } from '@pli/domain/records'

import { placeOf } from '../query/places'

type RepairDistanceProps = { repair: Repair }

export function RepairDistance({ repair }: RepairDistanceProps) {
  const { records } = useWorkspace()

  return <Distance to={from => placeOf(records, repair, from)} />
}
