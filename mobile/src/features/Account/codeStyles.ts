import { fonts, space, typography } from '@constants/theme'
import { StyleSheet } from 'react-native'

/** Codes are copied a character at a time, so they are set large and wide. */
export const codeStyles = StyleSheet.create({
  input: { fontFamily: fonts.bold, fontSize: typography.title.fontSize, letterSpacing: space.xs }
})
