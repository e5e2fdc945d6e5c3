import { Button } from '@components/Button'
import type { Repair } from '@pli/domain/repairs/records'

import type { RowAction } from './rowActions'
import { useRowAction } from './useRowAction'

type NextButtonProps = {
  action: RowAction
  hasIcon?: boolean
  onAssign: (repairs: Repair[]) => void
  onOpen: (id: string) => void
  repair: Repair
}

export function NextButton({ action, hasIcon = true, ...row }: NextButtonProps) {
  const { icon, label, run } = useRowAction(action, row)

  return <Button icon={hasIcon ? icon : undefined} isWide label={label} onPress={run} />
}
