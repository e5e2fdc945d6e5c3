import * as SecureStore from 'expo-secure-store'

const KEY = 'session-token'
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** Rejects while the keychain is locked, which is not the same as holding no token. */
export function readToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY, OPTIONS)
}

export function writeToken(token: string | null): Promise<void> {
  return token === null ? SecureStore.deleteItemAsync(KEY, OPTIONS) : SecureStore.setItemAsync(KEY, token, OPTIONS)
}
