import { EditGate } from '@features/Lines/forms/EditGate'
import { LineForm } from '@features/Lines/forms/LineForm'

export default function NewLineRoute() {
  return <EditGate kind="lines">{() => <LineForm line={undefined} />}</EditGate>
}
