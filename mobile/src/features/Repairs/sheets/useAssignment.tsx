import { Block } from '@components/Block'
import { SwitchRow } from '@components/SwitchRow'
import { TextField } from '@components/TextField'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { LIMITS } from '@pli/domain/api/limits'
import { moveOn } from '@pli/domain/repairs/moves'
import type { Repair } from '@pli/domain/repairs/records'
import { formatCount } from '@utils/formatCount'
import { useState } from 'react'

import type { Assignee } from './AssigneeList'
import { describeStarted, isStarted } from './startedWork'
import type { useRepairAction } from './useRepairAction'

export function nameAssignee({ crew, member }: Assignee): string {
  return crew ? `${crew}, led by ${member.name}` : member.name
}

/** The fields that go with an assignment. Of several repairs, those that are started stay put unless that is asked for. */
export function useAssignment(repairs: readonly Repair[], act: ReturnType<typeof useRepairAction>['act']) {
  const { records } = useWorkspace()
  const [first] = useState(repairs.length === 1 ? (repairs[0]!.instructions ?? '') : '')
  const [text, setText] = useState(first)
  const [takesStarted, setTakesStarted] = useState(false)
  const started = repairs.length > 1 ? repairs.filter(isStarted) : []
  const instructions = text.trim() === first ? undefined : text.trim()

  /** Those that this choice would change. */
  function repairsFor({ crew, member }: Assignee): Repair[] {
    return repairs.filter(repair => {
      if (repair.assigneeId !== member.id) return takesStarted || repairs.length === 1 || !isStarted(repair)
      const hasNewInstructions = instructions !== undefined && instructions !== repair.instructions

      return hasNewInstructions || (!isStarted(repair) && !!repair.isCrewJob !== !!crew)
    })
  }

  function assign(chosen: readonly Repair[], { crew, member }: Assignee): Promise<boolean> {
    return act('assignRepairs', chosen, batch => ({
      assigneeId: member.id,
      crew,
      instructions,
      moves: batch.map(moveOn)
    }))
  }

  const fields = (
    <>
      <Block>
        <TextField
          label="Instructions (optional)"
          maxLength={LIMITS.noteLength}
          onChangeText={setText}
          placeholder="What to bring, who to call"
          value={text}
        />
      </Block>
      {started.length > 0 && (
        <SwitchRow
          isOn={takesStarted}
          onChange={setTakesStarted}
          subtitle={describeStarted(records, started)}
          title={`Also take ${formatCount(started.length, 'started job')}`}
        />
      )}
    </>
  )

  return { assign, fields, isDirty: instructions !== undefined, repairsFor }
}
