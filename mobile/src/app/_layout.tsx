import { CrashScreen } from '@features/Diagnostics/CrashScreen'
import { useErrorReporting } from '@features/Diagnostics/useErrorReporting'
import { AppFrame } from '@features/Shell/AppFrame'
import { WorkspaceWait } from '@features/Sync/WorkspaceWait'

export { CrashScreen as ErrorBoundary }
export const unstable_settings = { screenErrorBoundary: CrashScreen }

export default function RootLayout() {
  useErrorReporting()

  return <AppFrame waiting={<WorkspaceWait />} />
}
