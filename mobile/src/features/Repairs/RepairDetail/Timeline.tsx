import { ListRow } from '@components/ListRow'
import { Section } from '@components/Section'
import { Text } from '@components/Text'
import { PhotoStrip } from '@modules/attachments/photos/PhotoStrip'
import { ReceiptNote } from '@modules/evidence/ReceiptNote'
import { useNameOf } from '@modules/members/useNameOf'
import { useIsLoaded, useRecordsWhere } from '@modules/workspace/useRecords'
import { useCan } from '@modules/workspace/useWorkspace'
import type { Repair } from '@pli/domain/repairs/records'
import { formatMoment } from '@utils/formatTime'

import { describeEvent } from '../utils/describeEvent'
import { CommentField } from './CommentField'

type TimelineProps = { now: number; repair: Repair }

/** Everything that happened to a repair, newest first, with each attempt's own note and photos. */
export function Timeline({ now, repair }: TimelineProps) {
  const nameOf = useNameOf()
  const events = useRecordsWhere('events', 'repairId', repair.id)
  const isLoaded = useIsLoaded('events')
  const canComment = useCan('commentOnRepairs')
  const found = repair.sourceType === 'finding' ? 'Found on inspection' : 'Reported as a hazard'

  return (
    <Section empty={!isLoaded && 'Earlier entries are still arriving.'} title="Timeline">
      {[...events]
        .sort((a, b) => b.at - a.at || b.version - a.version)
        .map(event => (
          <ListRow
            key={event.id}
            subtitle={event.isStale ? 'The repair had moved on, so this did not change it.' : undefined}
            title={describeEvent(event, nameOf, now)}
            value={formatMoment(event.at, now)}
          >
            <ReceiptNote madeAt={event.at} record={event} />
            {event.note !== '' && <Text color="muted" selectable>{`“${event.note}”`}</Text>}
            <PhotoStrip label="Timeline" photoIds={event.photoIds.filter(id => !repair.donePhotoIds.includes(id))} />
          </ListRow>
        ))}
      <ListRow title={`${found} by ${nameOf(repair.reporterId)}`} value={formatMoment(repair.createdAt, now)}>
        <ReceiptNote madeAt={repair.createdAt} record={repair} />
      </ListRow>
      {canComment && <CommentField repairId={repair.id} />}
    </Section>
  )
}
