import { EditGate } from '@features/Lines/forms/EditGate'
import { SubstationForm } from '@features/Lines/forms/SubstationForm'
import { useLocalSearchParams } from 'expo-router'

export default function EditSubstationRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()

  return (
    <EditGate id={id} kind="substations">
      {substation => <SubstationForm substation={substation} />}
    </EditGate>
  )
}
