import type { IconName } from '@constants/icons'
import { colors } from '@constants/theme'
import type { UploadState } from '@modules/workspace/useDelivery'

type UploadLook = { fill: string; icon: IconName; message: string; text: string; word: string }

const WAITING = { fill: colors.warningFill, icon: 'cloudUpload', text: colors.ink } as const

const UPLOAD_LOOKS: Partial<Record<UploadState['state'], UploadLook>> = {
  elsewhere: { ...WAITING, message: 'Still uploading from another phone', word: 'Pending' },
  failed: {
    fill: colors.critical,
    icon: 'alert',
    message: 'Upload failed. The photo is safe on this device',
    text: colors.white,
    word: 'Failed'
  },
  pending: { ...WAITING, message: 'Upload pending. The photo is safe on this device', word: 'Pending' },
  uploading: { ...WAITING, message: 'Uploading', word: 'Sending' }
}

/** How a photo that the server does not have is marked. */
export function lookOf({ absence, state }: UploadState): UploadLook | undefined {
  return absence
    ? { fill: colors.ink, icon: 'alert', message: absence, text: colors.white, word: 'Missing' }
    : UPLOAD_LOOKS[state]
}
