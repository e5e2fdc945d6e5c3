export const keychain = (globalThis.fakeKeychain ??= { isLocked: false, items: new Map(), reads: 0 })

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1

export function resetKeychain() {
  Object.assign(keychain, { isLocked: false, items: new Map(), reads: 0 })
}

export async function getItemAsync(key) {
  keychain.reads += 1
  if (keychain.isLocked) throw new Error('User interaction is not allowed.')

  return keychain.items.get(key) ?? null
}

export async function setItemAsync(key, value) {
  keychain.items.set(key, value)
}

export async function deleteItemAsync(key) {
  keychain.items.delete(key)
}
