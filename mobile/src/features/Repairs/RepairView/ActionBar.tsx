import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { ListRow } from '@components/ListRow'
import { Footer } from '@components/Screen/Footer'
import { Sheet } from '@components/Sheet'
import { Text } from '@components/Text'
import { Tile } from '@components/Tile'
import type { LiveRecords } from '@database/liveRecords'
import { useDerived } from '@modules/workspace/useRecords'
import { HOLD_REASONS, type Repair } from '@pli/domain/repairs/records'
import { isWaitingOnHold, type HoldChoice } from '@pli/domain/repairs/reports/criteria'
import { isClosed, isUnfinished } from '@pli/domain/repairs/status'
import { formatCount } from '@utils/formatCount'
import { useCallback, useState } from 'react'

import { AssignSheet } from '../AssignSheet'
import { ExportSheet } from '../Export/ExportSheet'
import type { Selection } from '../hooks/useSelection'
import { useColumns } from '../RepairTable/columns'
import { DueDateSheet } from '../sheets/DueDateSheet'
import { HoldSheet } from '../sheets/HoldSheet'
import { ReleaseSheet } from '../sheets/ReleaseSheet'
import { WithdrawSheet } from '../sheets/WithdrawSheet'

const ACTIONS = {
  assign: { appliesTo: isUnfinished, icon: 'users', label: 'Assign' },
  due: { appliesTo: isUnfinished, icon: 'calendar', label: 'Set due date' },
  export: { appliesTo: () => true, icon: 'download', label: 'Export' },
  hold: { appliesTo: isUnfinished, icon: 'pause', label: 'Hold' },
  release: { appliesTo: isWaitingOnHold, icon: 'play', label: 'Release' },
  withdraw: { appliesTo: (repair: Repair) => !isClosed(repair), icon: 'minus', label: 'Withdraw' }
} as const

type Action = keyof typeof ACTIONS

const IN_ORDER: Action[] = ['assign', 'hold', 'release', 'due', 'withdraw', 'export']

type ActionBarProps = { holds: readonly HoldChoice[]; repairs: readonly Repair[]; selection: Selection }

/** Acts on the ticked repairs, or else on the whole filter. A filter by one hold puts its release first. */
export function ActionBar({ holds, repairs, selection }: ActionBarProps) {
  const { ids, isBegun } = selection
  const hasRoom = useColumns(false) !== null
  const [open, setOpen] = useState<'menu' | Action>()
  const ticked = useDerived(
    useCallback((records: LiveRecords) => [...ids].flatMap(id => records.get('repairs', id) ?? []), [ids])
  )
  const listed = isBegun ? repairs.filter(repair => ids.has(repair.id)) : repairs
  const unlisted = isBegun ? ticked.length - listed.length : 0
  const subject = unlisted > 0 ? [...new Set([...listed, ...ticked])] : listed
  const chosenFor = (action: Action) => subject.filter(ACTIONS[action].appliesTo)
  const reason = holds.length === 1 ? HOLD_REASONS.find(each => each === holds[0]) : undefined
  const main = reason ? 'release' : 'assign'
  const chosen = chosenFor(main)
  const others = IN_ORDER.filter(
    action => action !== main && (action !== 'export' || isBegun) && subject.some(ACTIONS[action].appliesTo)
  )
  const close = () => setOpen(undefined)
  const sheetFor = (action: Action) => ({ onClose: close, onDone: selection.end, repairs: chosenFor(action) })

  function mainLabel(): string {
    const count = chosen.length.toLocaleString('en-US')
    if (reason) return `Release and assign ${count}`
    const verb = chosen.length > 0 && chosen.every(repair => repair.assigneeId) ? 'Reassign' : 'Assign'

    return isBegun ? `${verb} ${count} selected` : `${verb} all ${count}`
  }

  return (
    <>
      {(isBegun || chosen.length > (reason ? 0 : 1)) && (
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
              icon={hasRoom ? ACTIONS[main].icon : undefined}
              isDisabled={chosen.length === 0}
              isWide
              label={mainLabel()}
              onPress={() => setOpen(main)}
              variant={isBegun || reason ? 'primary' : 'secondary'}
            />
            {hasRoom ? (
              others.map(action => (
                <Button
                  accessibilityLabel={`${ACTIONS[action].label}: ${formatCount(chosenFor(action).length, 'repair')}`}
                  key={action}
                  label={ACTIONS[action].label}
                  onPress={() => setOpen(action)}
                  variant="secondary"
                />
              ))
            ) : (
              <Tile
                icon="more"
                isDisabled={others.length === 0}
                label="Other actions"
                onPress={() => setOpen('menu')}
              />
            )}
          </ButtonRow>
        </Footer>
      )}
      {open === 'menu' && (
        <Sheet onClose={close} title={isBegun ? 'The selected repairs' : 'The whole list'}>
          {others.map(action => (
            <ListRow
              icon={ACTIONS[action].icon}
              key={action}
              onPress={() => setOpen(action)}
              title={ACTIONS[action].label}
              value={formatCount(chosenFor(action).length, 'repair')}
            />
          ))}
        </Sheet>
      )}
      {open === 'assign' && <AssignSheet onAssigned={selection.end} onClose={close} repairs={chosenFor(open)} />}
      {open === 'hold' && <HoldSheet {...sheetFor(open)} />}
      {open === 'release' && <ReleaseSheet {...sheetFor(open)} reason={reason} />}
      {open === 'due' && <DueDateSheet {...sheetFor(open)} />}
      {open === 'withdraw' && <WithdrawSheet {...sheetFor(open)} />}
      {open === 'export' && <ExportSheet onClose={close} rows={subject} />}
    </>
  )
}
