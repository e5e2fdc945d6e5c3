import { Notice } from '@components/Notice'
import { canLocate } from '@modules/location/position'
import { PositionPrompt } from '@modules/location/PositionPrompt'
import { useLocationAccess } from '@modules/location/usePosition'

export function NoPosition() {
  const access = useLocationAccess()
  if (access && !canLocate(access)) return <PositionPrompt purpose="to see the route from where you are" />

  return <Notice icon="locate" message="Finding your position…" />
}
