import { useMemo } from 'react'

import { useRepairAnswer } from '../hooks/useRepairAnswer'
import type { ChangeFilter } from '../hooks/useRepairFilter'
import type { RepairFilter } from '../query/filter'
import { AgeChart } from './AgeChart'
import { OnTimeTable } from './OnTimeTable'

/** These would leave out the closed repairs, or a part of the chart. */
const IGNORED = { age: null, due: null, holds: [], severities: [], statuses: [] } satisfies Partial<RepairFilter>

type BacklogProps = { filter: RepairFilter; onChange: ChangeFilter }

/** How the programme stands, within the rest of the filter. A bar or a row lists what it counts. */
export function Backlog({ filter, onChange }: BacklogProps) {
  // As text, so that another queue or sort does not count everything again.
  const scope = JSON.stringify({ ...filter, ...IGNORED, isReversed: false, queue: 'history', sort: 'oldest' })
  const { now, repairs } = useRepairAnswer(useMemo(() => JSON.parse(scope) as RepairFilter, [scope]))
  const list: ChangeFilter = changes => onChange({ ...IGNORED, ...changes })

  return (
    <>
      <AgeChart now={now} onList={list} repairs={repairs} />
      <OnTimeTable now={now} onList={list} repairs={repairs} />
    </>
  )
}
