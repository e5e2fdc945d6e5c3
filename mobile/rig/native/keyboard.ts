// React Native's RCTKeyboardObserver.mm and ReactRootView.java, and the events of react-native-keyboard-controller's
// KeyboardMovementObserver.swift and KeyboardAnimationCallback.kt. Only the parts that the app uses are
// here: the library's own views move from worklets, which do not run under Jest.

import { useSyncExternalStore } from 'react'
import { DeviceEventEmitter, Keyboard } from 'react-native'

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
  }
  emit('Keyboard.moved')
}

const subscribe = listener => listen('Keyboard.moved', listener).remove

export function keyboardController() {
  // On a phone this blurs the focused field, and the system then lowers the keyboard.
  Keyboard.dismiss = () => announceKeyboard(0)

  return {
    KeyboardProvider: ({ children }) => children,
    useKeyboardState: select => select(stateAt(useSyncExternalStore(subscribe, () => phone.keyboardHeight)))
  }
}
