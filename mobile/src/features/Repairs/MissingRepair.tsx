import { EmptyState } from '@components/EmptyState'
import { useIsLoaded } from '@modules/workspace/useRecords'

export function MissingRepair() {
  return useIsLoaded('repairs') ? (
    <EmptyState icon="wrench" message="If it is new, it arrives with the next sync." title="This repair is not here" />
  ) : (
    <EmptyState isLoading title="Fetching repairs" />
  )
}
