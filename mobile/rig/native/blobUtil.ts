// react-native-blob-util: ios.js and ReactNativeBlobUtil.mm. The app uses only its mark against backups.

import { existsSync } from 'node:fs'
import { relative } from 'node:path'

import { pathOf } from '../disk'
import { isAndroid, phone } from '../phone'
import { native } from '../process'

const excludeFromBackupKey = native(path => {
  if (isAndroid) throw new Error('excludeFromBackupKey is only for iOS.')
  // Before iOS 17, NSURL gives nil for an address that is not escaped, and the call then succeeds with nothing marked.
  if (/[^\x21-\x7e]/.test(path)) return
  const folder = pathOf(`file://${path}`)
  if (!existsSync(folder)) throw new Error('The file doesn’t exist.')
  phone.notBackedUp.add(relative(phone.container, folder))
})

export const BlobUtil = { ios: { excludeFromBackupKey } }
