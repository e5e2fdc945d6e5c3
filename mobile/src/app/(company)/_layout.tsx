import { AreaStack } from '@features/Shell/AreaStack'
import { useOpenTappedNotification } from '@modules/notifications/useOpenTappedNotification'

export default function CompanyLayout() {
  useOpenTappedNotification()

  return <AreaStack />
}
