import { EditGate } from '@features/Lines/forms/EditGate'
import { SubstationForm } from '@features/Lines/forms/SubstationForm'

export default function NewSubstationRoute() {
  return <EditGate kind="substations">{() => <SubstationForm substation={undefined} />}</EditGate>
}
