import { Block } from '@components/Block'
import { EmptyState } from '@components/EmptyState'
import { Header } from '@components/Screen/Header'
import { ScrollArea } from '@components/ScrollArea'
import { Text } from '@components/Text'
import { useCan } from '@modules/workspace/useWorkspace'
import { useDeferredValue } from 'react'

import { Backlog } from '../Backlog'
import type { ChangeFilter } from '../hooks/useRepairFilter'
import type { RepairFilter } from '../query/filter'

type IdlePaneProps = { filter: RepairFilter; onChange: ChangeFilter }

/** Beside the list, while no repair is open. */
export function IdlePane({ filter, onChange }: IdlePaneProps) {
  const isCoordinator = useCan('coordinateRepairs')
  // The list answers first, and the chart follows.
  const charted = useDeferredValue(filter)
  if (!isCoordinator) {
    return <EmptyState icon="wrench" message="The up and down arrows move through the list." title="Choose a repair" />
  }

  return (
    <ScrollArea>
      <Header subtitle="Unclosed repairs by age. Choose a bar to list them." title="Backlog" />
      <Backlog filter={charted} onChange={onChange} />
      <Block>
        <Text color="muted" variant="caption">
          The arrow keys open a repair, Ctrl+Enter assigns or verifies it, X selects it, and the slash key searches.
          Shift and a click select a range.
        </Text>
      </Block>
    </ScrollArea>
  )
}
