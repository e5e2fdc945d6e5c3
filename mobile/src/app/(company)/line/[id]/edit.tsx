import { EditGate } from '@features/Lines/forms/EditGate'
import { LineForm } from '@features/Lines/forms/LineForm'
import { useLocalSearchParams } from 'expo-router'

export default function EditLineRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()

  return (
    <EditGate id={id} kind="lines">
      {line => <LineForm line={line} />}
    </EditGate>
  )
}
