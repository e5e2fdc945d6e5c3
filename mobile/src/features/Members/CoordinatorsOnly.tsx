import { Unavailable } from '@components/Unavailable'

export function CoordinatorsOnly() {
  return (
    <Unavailable
      icon="lock"
      message="Ask yours to invite someone or to change a role."
      title="Coordinators manage members"
    />
  )
}
