import { CrashScreen } from '@features/Diagnostics/CrashScreen'
import { useWaitingRepairs } from '@features/Repairs/hooks/useWaitingRepairs'
import { AppFrame } from '@features/Shell/AppFrame'
import { Rail } from '@features/Shell/Rail'
import { WorkspaceWait } from '@features/Sync/WorkspaceWait'

export { CrashScreen as ErrorBoundary }
export const unstable_settings = { screenErrorBoundary: CrashScreen }

function CompanyRail() {
  return <Rail waitingRepairs={useWaitingRepairs()} />
}

export default function RootLayout() {
  return <AppFrame rail={<CompanyRail />} waiting={<WorkspaceWait />} />
}
