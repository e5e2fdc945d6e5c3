import { colors } from '@constants/theme'
import { isSecondTap } from '@device/input/secondTap'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Layer } from '../Layer'
import { Overlays } from '../Overlays'
import { confirmDiscard } from '../Overlays/overlays'
import { Panel, type PanelProps } from './Panel'

/** A panel over the whole app. Mount it to open it. */
export function Sheet({ onClose, ...panel }: PanelProps) {
  const { bottom, top } = useSafeAreaInsets()

  function close(): void {
    if (panel.isDirty) void confirmDiscard().then(isConfirmed => isConfirmed && onClose())
    else onClose()
  }

  return (
    <Layer label={panel.title} onClose={close}>
      <View style={[styles.scrim, { paddingTop: top }]}>
        <View style={styles.fill}>
          <View
            onResponderRelease={event => isSecondTap(event) || close()}
            onStartShouldSetResponder={() => true}
            style={styles.fill}
          />
          <Panel {...panel} bottomInset={bottom} onClose={close} />
        </View>
      </View>
      <Overlays />
    </Layer>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim, flex: 1 }
})
