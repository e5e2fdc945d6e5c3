import type { IconName } from '@constants/icons'

import { EmptyState } from './EmptyState'
import { Screen } from './Screen'

type UnavailableProps = { icon?: IconName; isLoading?: boolean; message: string; title: string }

/** Stands in for a screen whose record is not on this device, or that is not for this role. */
export function Unavailable({ icon = 'search', isLoading = false, message, title }: UnavailableProps) {
  return (
    <Screen>
      {isLoading ? (
        <EmptyState isLoading title="Still syncing" />
      ) : (
        <EmptyState icon={icon} message={message} title={title} />
      )}
    </Screen>
  )
}
