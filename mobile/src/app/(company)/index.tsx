import { Home } from '@features/Shell/Home'
import { WorkspaceWait } from '@features/Sync/WorkspaceWait'

export default function HomeRoute() {
  return <Home waiting={<WorkspaceWait />} />
}
