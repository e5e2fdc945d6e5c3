import { Block } from '@components/Block'
import { ListRow } from '@components/ListRow'
import { Section } from '@components/Section'
import type { LiveRecords } from '@database/liveRecords'
import { PhotoStrip } from '@modules/attachments/photos/PhotoStrip'
import { useNameOf } from '@modules/members/useNameOf'
import { useDerived } from '@modules/workspace/useRecords'
import { duplicatesOf } from '@pli/domain/repairs/duplicates'
import type { Repair } from '@pli/domain/repairs/records'
import { formatDay } from '@utils/formatTime'
import { Fragment, useCallback } from 'react'

import { joinFacts, repairNumber } from '../utils/wording'

type DuplicatesProps = { now: number; onOpen: (id: string) => void; repair: Repair }

/** The notes and photos of the repairs that were merged into this one. */
export function Duplicates({ now, onOpen, repair }: DuplicatesProps) {
  const nameOf = useNameOf()
  const duplicates = useDerived(useCallback((records: LiveRecords) => duplicatesOf(records, repair), [repair]))
  if (duplicates.length === 0) return null

  return (
    <Section title="Also reported as">
      {duplicates.map(each => {
        const photoIds = [...each.photoIds, ...each.donePhotoIds]

        return (
          <Fragment key={each.id}>
            <ListRow
              onPress={() => onOpen(each.id)}
              subtitle={each.note}
              title={joinFacts(repairNumber(each), nameOf(each.reporterId), formatDay(each.createdAt, now))}
            />
            {photoIds.length > 0 && (
              <Block>
                <PhotoStrip label="Duplicate" photoIds={photoIds} />
              </Block>
            )}
          </Fragment>
        )
      })}
    </Section>
  )
}
