import { colors } from '@constants/theme'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ModalLayer } from '../ModalLayer'
import { Overlays } from '../Overlays'
import { confirmDiscard } from '../Overlays/overlays'
import { Panel, type PanelProps } from './Panel'

type SheetProps = PanelProps & { isOpen?: boolean }

/** A panel over the whole app. The modal gives it Android's back button, Escape and a focus trap. */
export function Sheet({ isOpen = true, onClose, ...panel }: SheetProps) {
  const { bottom, top } = useSafeAreaInsets()
  if (!isOpen) return null

  function close(): void {
    if (panel.isDirty) void confirmDiscard().then(isConfirmed => isConfirmed && onClose())
    else onClose()
  }

  return (
    <ModalLayer aria-label={panel.title} onRequestClose={close} transparent>
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={[styles.scrim, { paddingTop: top }]}
        >
          <View style={styles.fill}>
            <View onResponderRelease={close} onStartShouldSetResponder={() => true} style={styles.fill} />
            <Panel {...panel} bottomInset={bottom} onClose={close} />
          </View>
        </KeyboardAvoidingView>
        <Overlays />
      </GestureHandlerRootView>
    </ModalLayer>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim, flex: 1 }
})
