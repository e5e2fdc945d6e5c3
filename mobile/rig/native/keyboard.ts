// React Native's RCTKeyboardObserver.mm and ReactRootView.java, and the events of react-native-keyboard-controller's
// KeyboardMovementObserver.swift and KeyboardAnimationCallback.kt. That library moves views from worklets, which do not
// run here, so each of its views renders with a `keyboardRole` prop by which a layout can move it.

import { createElement, useSyncExternalStore } from 'react'
import { DeviceEventEmitter, ScrollView, View } from 'react-native'

import { isIos, phone } from '../phone'
import { emit, listen } from '../process'

const stateAt = height => ({
  appearance: 'light',
  duration: 0,
  height,
  isVisible: height > 0,
  target: -1,
  type: 'default'
})

export function announceKeyboard(height) {
  if (height === phone.keyboardHeight) return
  phone.keyboardHeight = height
  const endCoordinates = { height, screenX: 0, screenY: phone.window.height - height, width: phone.window.width }
  for (const tense of ['Will', 'Did']) {
    const event = `keyboard${tense}${height > 0 ? 'Show' : 'Hide'}`
    // React Native on Android tells only afterwards.
    if (isIos || tense === 'Did') DeviceEventEmitter.emit(event, { duration: 0, easing: 'keyboard', endCoordinates })
    emit(`Keyboard.${event}`, stateAt(height))
  }
  emit('Keyboard.moved')
}

const subscribe = listener => listen('Keyboard.moved', listener).remove
const useHeight = () => useSyncExternalStore(subscribe, () => phone.keyboardHeight)
const withRole = (type, keyboardRole) => props => createElement(type, { ...props, keyboardRole })
const sharedValue = value => ({ get: () => value, value })

export function keyboardController() {
  const inert = require('react-native-keyboard-controller/jest')

  return {
    ...inert,
    KeyboardAvoidingView: withRole(View, 'avoiding'),
    KeyboardAwareScrollView: withRole(ScrollView, 'aware'),
    KeyboardController: {
      ...inert.KeyboardController,
      dismiss: async () => announceKeyboard(0),
      isVisible: () => phone.keyboardHeight > 0,
      state: () => stateAt(phone.keyboardHeight)
    },
    KeyboardEvents: { addListener: (event, listener) => listen(`Keyboard.${event}`, listener) },
    KeyboardProvider: ({ children }) => children,
    KeyboardStickyView: withRole(View, 'sticky'),
    useKeyboardState: (select = state => state) => select(stateAt(useHeight())),
    useReanimatedKeyboardAnimation() {
      const height = useHeight()

      return { height: sharedValue(-height), progress: sharedValue(height > 0 ? 1 : 0) }
    }
  }
}
