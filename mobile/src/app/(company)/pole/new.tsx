import { EditGate } from '@features/Lines/forms/EditGate'
import { PoleForm } from '@features/Lines/forms/PoleForm'
import { useLocalSearchParams } from 'expo-router'

export default function NewPoleRoute() {
  const { lineId = '' } = useLocalSearchParams<{ lineId?: string }>()

  return (
    <EditGate id={lineId} kind="lines" needs="poles">
      {() => <PoleForm lineId={lineId} />}
    </EditGate>
  )
}
