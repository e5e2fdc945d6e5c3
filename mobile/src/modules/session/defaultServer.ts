/** Set when the app is built. The user can change it before signing in. */
export function defaultServerUrl(): string {
  return process.env.EXPO_PUBLIC_SERVER_URL ?? ''
}
