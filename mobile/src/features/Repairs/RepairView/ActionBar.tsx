import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { Footer } from '@components/Screen/Footer'
import { Text } from '@components/Text'
import type { LiveRecords } from '@database/liveRecords'
import { useDerived } from '@modules/workspace/useRecords'
import type { Repair } from '@pli/domain/repairs/records'
import { isUnfinished } from '@pli/domain/repairs/status'
import { useCallback } from 'react'

import type { Selection } from '../hooks/useSelection'

type ActionBarProps = { onAssign: (repairs: Repair[]) => void; repairs: readonly Repair[]; selection: Selection }

/** Acts on the ticked repairs, or else on the whole filter. */
export function ActionBar({ onAssign, repairs, selection }: ActionBarProps) {
  const { ids, isBegun } = selection
  const ticked = useDerived(
    useCallback((records: LiveRecords) => [...ids].flatMap(id => records.get('repairs', id) ?? []), [ids])
  )
  const chosen = (isBegun ? ticked : repairs).filter(isUnfinished)
  if (chosen.length < 2 && !isBegun) return null
  const unlisted = isBegun ? ticked.length - repairs.filter(repair => ids.has(repair.id)).length : 0
  const verb = chosen.length > 0 && chosen.every(repair => repair.assigneeId) ? 'Reassign' : 'Assign'
  const count = chosen.length.toLocaleString('en-US')

  return (
    <Footer>
      {unlisted > 0 && (
        <Text color="muted" variant="caption">
          {`${unlisted} of the ${ticked.length} selected ${unlisted === 1 ? 'is' : 'are'} not in this list.`}
        </Text>
      )}
      <ButtonRow>
        {isBegun && <Button label="Cancel" onPress={selection.end} variant="secondary" />}
        {!selection.isOn && <Button label="Select" onPress={selection.begin} variant="secondary" />}
        <Button
          icon="users"
          isDisabled={chosen.length === 0}
          isWide
          label={isBegun ? `${verb} ${count} selected` : `${verb} all ${count}`}
          onPress={() => onAssign(chosen)}
          variant={isBegun ? 'primary' : 'secondary'}
        />
      </ButtonRow>
    </Footer>
  )
}
