import { RefusedChange } from './RefusedChange'
import { useDelivery } from './useDelivery'

type RefusalNoticeProps = {
  /** Opens the form that corrects it, in place of sending it again as it is. */
  onCorrect?: () => void
  recordId: string | undefined
}

/** Says on a record why the server refused this device's change to it, if it did. */
export function RefusalNotice({ onCorrect, recordId }: RefusalNoticeProps) {
  const { entry } = useDelivery(recordId)
  if (!entry?.refusal) return null

  return <RefusedChange commandId={entry.command.id} onCorrect={onCorrect} reason={entry.refusal} />
}
