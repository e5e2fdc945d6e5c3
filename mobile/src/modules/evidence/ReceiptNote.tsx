import { Text } from '@components/Text'
import { useNow } from '@hooks/useNow'
import { lateReceipt, type Received } from '@pli/domain/sync/fields'
import { formatMoment } from '@utils/formatTime'

type ReceiptNoteProps = { madeAt: number; record: Received }

/** When the server received a piece of evidence, if that was well after the time that its device gave. */
export function ReceiptNote({ madeAt, record }: ReceiptNoteProps) {
  const now = useNow()
  const receivedAt = lateReceipt(record, madeAt)
  if (receivedAt === null) return null

  return <Text color="muted" variant="caption">{`Received ${formatMoment(receivedAt, now)}`}</Text>
}
