import { EditGate } from '@features/Lines/forms/EditGate'
import { PoleForm } from '@features/Lines/forms/PoleForm'
import { useLocalSearchParams } from 'expo-router'

export default function EditPoleRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()

  return (
    <EditGate id={id} kind="poles">
      {pole => pole && <PoleForm lineId={pole.lineId} pole={pole} />}
    </EditGate>
  )
}
