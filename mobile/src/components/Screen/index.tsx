import { sizes, space, tones, type Tone } from '@constants/theme'
import { ToneContext } from '@hooks/useTone'
import { goBack } from '@utils/goBack'
import { useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ScrollArea } from '../ScrollArea'
import { HiddenWhileTyping } from '../HiddenWhileTyping'
import { Footer } from './Footer'
import { Header } from './Header'

type ScreenProps = {
  /** Tiles at the right of the title. */
  actions?: ReactNode
  /** Stays under the header while the content scrolls. */
  banner?: ReactNode
  children: ReactNode
  footer?: ReactNode
  hasBack?: boolean
  /** Fills a desk's width, as a map or a split view does. */
  isFullWidth?: boolean
  /** False for content that scrolls by itself, such as a FlashList. A search in it takes the banner's and footer's room. */
  isScrollable?: boolean
  /** The root of a tab: no way back, and the tab bar keeps clear of the home bar. */
  isTab?: boolean
  onBack?: () => void
  subtitle?: string
  title?: string
  tone?: Tone
}

/** The frame of every screen. It keeps content clear of the system bars, and adds no margins. */
export function Screen({
  actions,
  banner,
  children,
  footer,
  isTab = false,
  hasBack = !isTab,
  isFullWidth = false,
  isScrollable = true,
  onBack = goBack,
  subtitle,
  title,
  tone = 'light'
}: ScreenProps) {
  const { bottom, left, right, top } = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const clearance = { paddingBottom: isTab ? 0 : bottom, paddingLeft: left, paddingRight: right, paddingTop: top }

  return (
    <ToneContext value={tone}>
      {isFocused && <StatusBar style={tone === 'dark' ? 'light' : 'dark'} />}
      <View style={[styles.fill, { backgroundColor: tones[tone].ground }]}>
        <View role="main" style={[styles.fill, clearance, !isFullWidth && styles.column]}>
          {(hasBack || !!title) && (
            <Header actions={actions} onBack={hasBack ? onBack : undefined} subtitle={subtitle} title={title} />
          )}
          <HiddenWhileTyping isEnabled={!isScrollable}>{banner}</HiddenWhileTyping>
          {isScrollable ? (
            <ScrollArea contentContainerStyle={styles.content}>{children}</ScrollArea>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {!!footer && (
            <HiddenWhileTyping isEnabled={!isScrollable}>
              <Footer>{footer}</Footer>
            </HiddenWhileTyping>
          )}
        </View>
      </View>
    </ToneContext>
  )
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', maxWidth: sizes.column, width: '100%' },
  content: { flexGrow: 1, paddingBottom: space.xl },
  fill: { flex: 1 }
})
