import { Button } from '@components/Button'
import { Notice } from '@components/Notice'
import { useNameOf } from '@modules/members/useNameOf'
import { useCan, useMe } from '@modules/workspace/useWorkspace'
import { holdsOf } from '@pli/domain/repairs/holds'
import { HOLD_LABELS, type Hold, type HoldReason, type Repair } from '@pli/domain/repairs/records'
import { isClosed, isJobOf } from '@pli/domain/repairs/status'
import { formatMoment } from '@utils/formatTime'
import { useState } from 'react'

import { ReleaseSheet } from '../sheets/ReleaseSheet'

type HoldNoticesProps = { now: number; repair: Repair }

/** Each hold, with who placed it and why. Only a coordinator is offered the end of one for an outage. */
export function HoldNotices({ now, repair }: HoldNoticesProps) {
  const nameOf = useNameOf()
  const isCoordinator = useCan('coordinateRepairs')
  const isOwn = isJobOf(repair, useMe())
  const [ending, setEnding] = useState<HoldReason>()

  function describe({ at, by, note, reason }: Hold): string {
    const origin = by && at ? `, by ${nameOf(by)}, ${formatMoment(at, now)}` : ''
    const warning = reason === 'outage' ? ' Treat the line as live.' : ''

    return `On hold for ${HOLD_LABELS[reason].toLowerCase()}${origin}.${note && ` “${note}”`}${warning}`
  }

  return (
    <>
      {(isClosed(repair) ? [] : holdsOf(repair)).map(hold => (
        <Notice icon="pause" key={hold.id} kind="warning" message={describe(hold)}>
          {(isCoordinator || (isOwn && hold.reason !== 'outage')) && (
            <Button label="End the hold" onPress={() => setEnding(hold.reason)} variant="secondary" />
          )}
        </Notice>
      ))}
      {ending && <ReleaseSheet onClose={() => setEnding(undefined)} reason={ending} repairs={[repair]} />}
    </>
  )
}
