import * as SecureStore from 'expo-secure-store'

const KEY = 'session-token'
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** Undefined while the keychain is locked, which is not the same as holding no token. */
export function readToken(): string | null | undefined {
  try {
    return SecureStore.getItem(KEY, OPTIONS)
  } catch {
    return undefined
  }
}

export function writeToken(token: string | null): Promise<void> {
  return token === null ? SecureStore.deleteItemAsync(KEY, OPTIONS) : SecureStore.setItemAsync(KEY, token, OPTIONS)
}
