import { Notice } from '@components/Notice'
import { PositionPrompt } from '@components/PositionPrompt'
import { useLocationAccess } from '@hooks/usePosition'
import { canLocate } from '@stores/position'

export function NoPosition() {
  const access = useLocationAccess()
  if (access && !canLocate(access)) return <PositionPrompt purpose="to see the route from where you are" />

  return <Notice icon="locate" message="Finding your position…" />
}
