import { CountTabs } from '@components/CountTabs'
import { Tag } from '@components/Tag'
import { colors } from '@constants/theme'
import { useIsWide } from '@hooks/useIsWide'
import { useMe } from '@modules/workspace/useWorkspace'
import { QUEUE_LABELS, type Queue } from '@pli/domain/repairs/reports/queues'
import { View } from 'react-native'

import { queuesOf } from '../query/queues'
import type { Answer } from '../query/repairQuery'

type QueueTabsProps = { counts: Answer['counts']; onChange: (queue: Queue) => void; queue: Queue }

export function QueueTabs({ counts, onChange, queue }: QueueTabsProps) {
  const { tabs } = queuesOf(useMe().role)
  const isWide = useIsWide()
  const alerts = `${counts.alerts} over 24 h`
  const note = !!counts.alerts && (
    <View aria-label={alerts} role="img">
      <Tag
        fill={colors.critical}
        icon={isWide ? undefined : 'clock'}
        label={isWide ? alerts : String(counts.alerts)}
        text={colors.white}
      />
    </View>
  )

  return (
    <CountTabs
      onChange={onChange}
      // A queue from the menu goes first, where a narrow screen shows it without scrolling.
      tabs={(tabs.includes(queue) ? tabs : [queue, ...tabs]).map(value => ({
        count: counts[value] ?? 0,
        label: value === 'attention' && !isWide ? 'Attention' : QUEUE_LABELS[value],
        note: value === 'assign' && note,
        value
      }))}
      value={queue}
    />
  )
}
