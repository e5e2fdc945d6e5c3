import { useOwnJobPhotos } from '@features/Repairs/hooks/useOwnJobPhotos'
import { useWaitingRepairs } from '@features/Repairs/hooks/useWaitingRepairs'
import { HomeTabs } from '@features/Shell/HomeTabs'

export default function TabsLayout() {
  useOwnJobPhotos()

  return <HomeTabs waitingRepairs={useWaitingRepairs()} />
}
