import { Text } from '@components/Text'
import { Touchable } from '@components/Touchable'

import type { RowAction } from '../RepairRow/rowActions'
import { useRowAction, type Row } from '../RepairRow/useRowAction'
import { cellStyles } from './columns'

type ActionLinkProps = Row & { action: RowAction }

export function ActionLink({ action, ...row }: ActionLinkProps) {
  const { label, run } = useRowAction(action, row)

  return (
    <Touchable onPress={() => run()} style={cellStyles.content}>
      <Text color="accent" numberOfLines={1} variant="captionStrong">
        {label}
      </Text>
    </Touchable>
  )
}
