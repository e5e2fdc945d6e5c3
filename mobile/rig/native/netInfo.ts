// @react-native-community/netinfo: RNCNetInfo.mm and ConnectivityReceiver.java. Only Android says whether the internet
// can be reached.

import { DeviceEventEmitter } from 'react-native'

import { isAndroid, phone } from '../phone'
import { deliver, native } from '../process'

export const NETINFO_EVENT = 'netInfo.networkStatusDidChange'

function state() {
  const { hasSignal } = phone.link

  return {
    details: hasSignal ? { carrier: null, cellularGeneration: '4g', isConnectionExpensive: true } : {},
    isConnected: hasSignal,
    type: hasSignal ? 'cellular' : 'none',
    ...(isAndroid && { isInternetReachable: hasSignal })
  }
}

export function announceConnection() {
  deliver(phone.process, () => DeviceEventEmitter.emit(NETINFO_EVENT, state()))
}

export const RNCNetInfo = {
  addListener: () => undefined,
  configure: () => undefined,
  getCurrentState: native(state),
  removeListeners: () => undefined
}
