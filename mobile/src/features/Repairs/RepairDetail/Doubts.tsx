import { Notice } from '@components/Notice'
import type { LiveRecords } from '@database/liveRecords'
import { distanceUnit } from '@modules/location/distanceUnit'
import { formatDistance } from '@modules/location/formatDistance'
import { useDerived } from '@modules/workspace/useRecords'
import { doubtsAbout, type Doubt } from '@pli/domain/repairs/doubts'
import type { Repair } from '@pli/domain/repairs/records'
import { useCallback } from 'react'

import { repairNumber, repairTitle } from '../utils/wording'

function describeDoubt(doubt: Doubt, repair: Repair): string {
  if (doubt.kind === 'far')
    return `was taken ${formatDistance(doubt.metres, distanceUnit())} from the ${repair.assetType}`
  if (doubt.kind !== 'reused')
    return doubt.kind === 'early' ? 'was taken before the job was assigned' : 'has no position'
  const { other } = doubt

  return other.id === repair.id
    ? 'is the same picture as an earlier one of this repair'
    : `is the same picture as one of ${repairNumber(other) ?? repairTitle(other)}`
}

function sentencesOf(records: LiveRecords, repair: Repair): string[] {
  return repair.donePhotoIds.flatMap((id, index) => {
    const photo = records.get('photos', id)
    const doubts = photo ? doubtsAbout(records, repair, photo).map(doubt => describeDoubt(doubt, repair)) : []

    return doubts.length > 0 ? `Repaired photo ${index + 1} ${doubts.join(', and ')}.` : []
  })
}

type DoubtsProps = { repair: Repair }

/** What should make a coordinator look twice. It informs, and blocks nothing. */
export function Doubts({ repair }: DoubtsProps) {
  const sentences = useDerived(useCallback((records: LiveRecords) => sentencesOf(records, repair), [repair]))

  return sentences.length > 0 && <Notice icon="warning" kind="warning" message={sentences.join('\n')} />
}
