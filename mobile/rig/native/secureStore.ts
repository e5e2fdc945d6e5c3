// expo-secure-store: SecureStoreModule.swift and SecureStoreModule.kt.

import { isAndroid, isIos, phone } from '../phone'
import { native } from '../process'

const ACCESS = {
  AFTER_FIRST_UNLOCK: 0,
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  ALWAYS: 2,
  ALWAYS_THIS_DEVICE_ONLY: 4,
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 3,
  WHEN_UNLOCKED: 5,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6
}
const nameOf = access => Object.keys(ACCESS).find(name => ACCESS[name] === access)

/** A phone in a pocket is locked. */
function requireAccess(access) {
  const needsUnlocked = isIos && nameOf(access)?.startsWith('WHEN')
  if (phone.keychain.isLocked || (needsUnlocked && !phone.isOnScreen))
    throw new Error('User interaction is not allowed.')
}

function read(key) {
  const item = phone.keychain.items.get(key)
  phone.keychain.reads += 1
  requireAccess(item?.access)

  return item?.value ?? null
}

/** An item keeps the access that it was first written with. */
function write(value, key, { keychainAccessible = ACCESS.WHEN_UNLOCKED }) {
  const access = phone.keychain.items.get(key)?.access ?? keychainAccessible
  requireAccess(access)
  if (phone.process) phone.keychain.items.set(key, { access, value })
}

/** Android reports a failure to delete. iOS ignores the keychain's answer. */
function remove(key) {
  if (isAndroid && phone.isDiskFull) throw new Error('Could not delete the item from SecureStore')
  phone.keychain.items.delete(key)
}

/** Android's keys never leave the phone. */
export function itemsInBackup() {
  return new Map([...phone.keychain.items].filter(([, { access }]) => isIos && !nameOf(access).endsWith('DEVICE_ONLY')))
}

export const ExpoSecureStore = {
  ...(isIos && ACCESS),
  deleteValueWithKeyAsync: native(remove),
  getValueWithKeyAsync: native(read),
  getValueWithKeySync: read,
  setValueWithKeyAsync: native(write),
  setValueWithKeySync: write
}
