import { ChoiceRow } from '@components/ChoiceRow'
import { SearchField } from '@components/SearchField'
import { Segments } from '@components/Segments'
import { Text } from '@components/Text'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import {
  STATUS_LABELS,
  WITHDRAWAL_LABELS,
  WITHDRAWAL_REASONS,
  type Repair,
  type WithdrawalReason
} from '@pli/domain/repairs/records'
import { isClosed } from '@pli/domain/repairs/status'
import { matching } from '@utils/matching'
import { useState } from 'react'
import { View } from 'react-native'

import { workAtAsset, workNearby } from '../utils/relatedWork'
import { joinFacts, repairNumber, repairTitle } from '../utils/wording'
import { ReasonSheet } from './ReasonSheet'
import { confirmWithdrawal } from './startedWork'
import { repairIdsOf, subjectOf, useRepairAction, type RepairSheetProps } from './useRepairAction'

const OPTIONS = WITHDRAWAL_REASONS.map(value => ({ label: WITHDRAWAL_LABELS[value], value }))
const MOST_CANDIDATES = 6

type StandingPickerProps = { onChange: (repair: Repair) => void; repairs: readonly Repair[]; value: Repair | undefined }

/** Offers the selection itself and the work around it, and finds any other by number or name. */
function StandingPicker({ onChange, repairs, value }: StandingPickerProps) {
  const { records } = useWorkspace()
  const [search, setSearch] = useState('')
  const first = repairs[0]!
  const found = search.trim()
    ? matching(records.all('repairs'), search, each => joinFacts(repairNumber(each), repairTitle(each), each.lineName))
    : [...repairs, ...workAtAsset(records, first), ...workNearby(records, first).map(near => near.repair)]
  const candidates = [...new Map(found.map(each => [each.id, each])).values()]
    .filter(each => !isClosed(each) && each.id !== value?.id && (repairs.length > 1 || each.id !== first.id))
    .slice(0, MOST_CANDIDATES)

  return (
    <View aria-label="The repair that stands" role="radiogroup">
      <SearchField label="Find the repair that stands" onChangeText={setSearch} value={search} />
      {(value ? [value, ...candidates] : candidates).map(each => (
        <ChoiceRow
          isChecked={each === value}
          key={each.id}
          kind="radio"
          onPress={() => onChange(each)}
          subtitle={joinFacts(repairNumber(each), each.lineName, STATUS_LABELS[each.status])}
          title={repairTitle(each)}
        />
      ))}
    </View>
  )
}

type WithdrawSheetProps = RepairSheetProps & { reason?: WithdrawalReason }

export function WithdrawSheet(props: WithdrawSheetProps) {
  const { records } = useWorkspace()
  const { act, finish, repairs: given } = useRepairAction(props)
  const [reason, setReason] = useState(props.reason)
  const [chosen, setChosen] = useState<Repair>()
  const unclosed = given.filter(repair => !isClosed(repair))
  const duplicateOfId = (reason === 'duplicate' && chosen?.id) || null
  const repairs = unclosed.filter(repair => repair.id !== duplicateOfId)

  async function withdraw(note: string): Promise<void> {
    if (!(await confirmWithdrawal(records, repairs))) return
    const inputOf = (batch: Repair[]) => ({ duplicateOfId, note, reason: reason!, repairIds: repairIdsOf(batch) })
    finish((await act('withdrawRepairs', repairs, inputOf)) && `${subjectOf(repairs)} withdrawn.`)
  }

  return (
    <ReasonSheet
      action="Withdraw"
      isDisabled={!reason || (reason === 'duplicate' && !chosen) || repairs.length === 0}
      isOptional
      label="Note (optional)"
      onClose={props.onClose}
      onSave={withdraw}
      subtitle={subjectOf(repairs)}
      title="Why is it withdrawn?"
    >
      <Segments isTall label="Reason" onChange={setReason} options={OPTIONS} value={reason} />
      {reason === 'duplicate' && unclosed.length > 0 && (
        <StandingPicker onChange={setChosen} repairs={unclosed} value={chosen} />
      )}
      <Text color="muted" variant="caption">
        A withdrawn repair leaves the queues and never counts as repaired. It keeps its evidence, and can be brought
        back.
      </Text>
    </ReasonSheet>
  )
}
