import { Button } from '@components/Button'
import { space } from '@constants/theme'
import { useAction } from '@hooks/useAction'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { moveOn } from '@pli/domain/repairs/moves'
import type { Repair } from '@pli/domain/repairs/records'
import { StyleSheet } from 'react-native'

import { callableCoordinators, callMember } from '../useCases/callMember'
import { openFinishScreen } from '../utils/links'
import type { NextAction } from '../utils/nextAction'

const LOOKS = {
  assign: { icon: 'assign', label: 'Assign' },
  call: { icon: 'phone', label: 'Call a coordinator' },
  finish: { icon: 'check', label: 'Mark done' },
  review: { icon: 'checkCircle', label: 'Review' },
  start: { icon: 'play', label: 'Start' }
} as const

type NextButtonProps = {
  action: NextAction
  /** In a column beside a row's summary, with no room for an icon. */
  isNarrow?: boolean
  onAssign: (repairs: Repair[]) => void
  onOpen: (id: string) => void
  repair: Repair
}

/** Takes the step that the repair is waiting for. Review only opens it: nobody verifies work unseen. */
export function NextButton({ action, isNarrow = false, onAssign, onOpen, repair }: NextButtonProps) {
  const { issue, records } = useWorkspace()

  function call(): void {
    const [coordinator] = callableCoordinators(records.all('members'))
    if (coordinator) callMember(coordinator)
    else onOpen(repair.id)
  }

  const { run } = useAction(
    {
      assign: () => onAssign([repair]),
      call,
      finish: () => openFinishScreen(repair.id),
      review: () => onOpen(repair.id),
      start: () => issue('startRepair', moveOn(repair))
    }[action]
  )

  const { icon, label } = LOOKS[action]

  return (
    <Button icon={isNarrow ? undefined : icon} isWide label={label} onPress={run} style={isNarrow && styles.narrow} />
  )
}

const styles = StyleSheet.create({
  narrow: { paddingHorizontal: space.xs }
})
