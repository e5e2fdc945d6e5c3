import { colors, sizes } from '@constants/theme'
import { Image } from 'expo-image'
import * as flags from 'react-native-country-flag/dist/flags/flagsIndex'
import { StyleSheet } from 'react-native'

type FlagProps = { code: string }

/** The library renames two flags whose codes are JavaScript keywords, and has Saint Helena's for its two sisters. */
const FLAG_NAMES: Record<string, string> = { AC: 'sh', DO: 'dom', IN: 'ind', TA: 'sh' }

export function flagOf(code: string): number | undefined {
  return (flags as Record<string, number>)[FLAG_NAMES[code] ?? code.toLowerCase()]
}

/** The library's images are 2,560 pixels wide, so expo-image draws them: it downsamples, and the library does not. */
export function Flag({ code }: FlagProps) {
  return (
    <Image accessibilityLabel="" contentFit="cover" recyclingKey={code} source={flagOf(code)} style={styles.flag} />
  )
}

const styles = StyleSheet.create({
  flag: { borderColor: colors.hairline, borderWidth: sizes.hairline, height: 20, width: 30 }
})
