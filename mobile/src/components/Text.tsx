import { typography } from '@constants/theme'
import { useTone, type TextColor } from '@hooks/useTone'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

type TextProps = NativeTextProps & { color?: TextColor; variant?: keyof typeof typography }

export function Text({ color = 'text', style, variant = 'body', ...rest }: TextProps) {
  const tone = useTone()

  return <NativeText {...rest} style={[typography[variant], { color: tone[color] }, style]} />
}
