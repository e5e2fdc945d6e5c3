import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { Footer } from '@components/Screen/Footer'
import type { Repair } from '@pli/domain/repairs/records'
import { isUnfinished } from '@pli/domain/repairs/status'

import type { Selection } from '../hooks/useSelection'

type AssignBarProps = { onAssign: (repairs: Repair[]) => void; repairs: readonly Repair[]; selection: Selection }

/** Assigns the ticked rows, or else the whole filter. */
export function AssignBar({ onAssign, repairs, selection }: AssignBarProps) {
  const assignable = repairs.filter(isUnfinished)
  if (assignable.length < 2 && !selection.isBegun) return null
  const chosen = selection.isBegun ? assignable.filter(repair => selection.ids.has(repair.id)) : assignable
  const verb = chosen.length > 0 && chosen.every(repair => repair.assigneeId) ? 'Reassign' : 'Assign'
  const count = chosen.length.toLocaleString('en-US')

  return (
    <Footer>
      <ButtonRow>
        {selection.isBegun && <Button label="Cancel" onPress={selection.end} variant="secondary" />}
        {!selection.isOn && <Button label="Select" onPress={selection.begin} variant="secondary" />}
        <Button
          icon="users"
          isDisabled={chosen.length === 0}
          isWide
          label={selection.isBegun ? `${verb} ${count} selected` : `${verb} all ${count}`}
          onPress={() => onAssign(chosen)}
          variant={selection.isBegun ? 'primary' : 'secondary'}
        />
      </ButtonRow>
    </Footer>
  )
}
