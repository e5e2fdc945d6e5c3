import { Platform } from 'react-native'

/** What kind of device this is, for its user's list. Never the name that its owner gave it. */
export function deviceName(): string {
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone'
  if (Platform.OS === 'android') return Platform.constants.Model || 'Android'

  return 'Web browser'
}
