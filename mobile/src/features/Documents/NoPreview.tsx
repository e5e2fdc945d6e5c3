import { EmptyState } from '@components/EmptyState'

export function NoPreview() {
  return (
    <EmptyState
      icon="file"
      message="It is on this device. Open it in the system viewer."
      title="No preview of this file"
    />
  )
}
