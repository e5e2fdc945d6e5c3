import { MINUTE, SECOND } from '@pli/domain/time'

/** "1 min", "45 min", "2 h 5 min". */
export function formatDrive(seconds: number): string {
  const total = Math.max(1, Math.round((seconds * SECOND) / MINUTE))
  const [hours, minutes] = [Math.floor(total / 60), total % 60]

  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ')
}
