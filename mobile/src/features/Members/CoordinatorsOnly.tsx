import { EmptyState } from '@components/EmptyState'
import { Screen } from '@components/Screen'

export function CoordinatorsOnly() {
  return (
    <Screen title="Members">
      <EmptyState
        icon="lock"
        message="Ask yours to invite someone or to change a role."
        title="Coordinators manage members"
      />
    </Screen>
  )
}
