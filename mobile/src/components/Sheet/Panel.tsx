import { colors, sizes, space } from '@constants/theme'
import BottomSheet, { BottomSheetView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet'
import { useKeyboard } from '@hooks/useKeyboard'
import { ToneContext } from '@hooks/useTone'
import { useState, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Footer } from '../Screen/Footer'
import { ScrollArea } from '../ScrollArea'
import { Text } from '../Text'
import { Tile } from '../Tile'

const TALLEST = 0.88
const HANDLE_HEIGHT = 20
const SLIDE = { duration: 180 }

export type PanelProps = {
  /** Beside the title: a tag, or a quiet button. */
  accessory?: ReactNode
  children: ReactNode
  footer?: ReactNode
  /** Typed text is at stake: no swipe closes it, and a sheet asks first. */
  isDirty?: boolean
  /** False for content that scrolls by itself, such as a FlashList. The panel then takes its full height. */
  isScrollable?: boolean
  onClose: () => void
  subtitle?: ReactNode
  title: string
}

/** The library's own is announced to screen readers as a control. */
function Ground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.ground]} />
}

function Handle() {
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  )
}

/** Rises from the foot of its parent and leaves the rest usable, as over the map. Mount it to open it. */
export function Panel({
  accessory,
  bottomInset = 0,
  children,
  footer,
  isDirty = false,
  isScrollable = true,
  onClose,
  subtitle,
  title
}: PanelProps & { bottomInset?: number }) {
  // With no height until it is measured, a long list within would mount every row.
  const [room, setRoom] = useState(useWindowDimensions().height)
  const tallest = useKeyboard().isCramped ? room - HANDLE_HEIGHT : room * TALLEST

  return (
    <View onLayout={event => setRoom(event.nativeEvent.layout.height)} style={styles.layer}>
      <View style={styles.column}>
        <BottomSheet
          accessibilityLabel={null}
          accessibilityRole={null}
          accessible={false}
          animationConfigs={SLIDE}
          backgroundComponent={Ground}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          enablePanDownToClose={!isDirty}
          handleComponent={Handle}
          onClose={onClose}
          // Leaves no padding under the panel, into which a browser would scroll when it moves the focus.
          overDragResistanceFactor={0}
        >
          <BottomSheetView>
            <ToneContext value="light">
              <View
                style={[styles.body, { [isScrollable ? 'maxHeight' : 'height']: tallest, paddingBottom: bottomInset }]}
              >
                <View style={styles.header}>
                  <View style={styles.fill}>
                    <Text role="heading" variant="heading">
                      {title}
                    </Text>
                    {!!subtitle && (
                      <Text color="muted" variant="caption">
                        {subtitle}
                      </Text>
                    )}
                  </View>
                  {accessory}
                  <Tile icon="close" isBare label="Close" onPress={onClose} />
                </View>
                {isScrollable ? <ScrollArea>{children}</ScrollArea> : <View style={styles.fill}>{children}</View>}
                {!!footer && <Footer>{footer}</Footer>}
              </View>
            </ToneContext>
          </BottomSheetView>
        </BottomSheet>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  body: { backgroundColor: colors.white },
  column: { flex: 1, maxWidth: sizes.sheet, pointerEvents: 'box-none', width: '100%' },
  fill: { flex: 1 },
  grip: { backgroundColor: colors.hairline, borderRadius: space.xxs, height: space.xs, width: 36 },
  ground: { backgroundColor: colors.white, borderTopLeftRadius: space.lg, borderTopRightRadius: space.lg },
  handle: { alignItems: 'center', height: HANDLE_HEIGHT, justifyContent: 'center' },
  header: {
    alignItems: 'center',
    borderBottomWidth: sizes.hairline,
    borderColor: colors.hairline,
    flexDirection: 'row',
    gap: space.xs,
    paddingBottom: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs
  },
  layer: { alignItems: 'center', inset: 0, pointerEvents: 'box-none', position: 'absolute' }
})
