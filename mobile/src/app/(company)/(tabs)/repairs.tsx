import { RepairView } from '@features/Repairs/RepairView'

export default function RepairsRoute() {
  return <RepairView />
}
