import { ICONS, type IconName } from '@constants/icons'
import { sizes } from '@constants/theme'
import { useTone } from '@hooks/useTone'
import { View } from 'react-native'

type IconProps = { color?: string; name: IconName; size?: number }

/** Decoration only: the control around it carries the label. */
export function Icon({ color, name, size = sizes.icon }: IconProps) {
  const tone = useTone()
  const Glyph = ICONS[name]

  return (
    <View aria-hidden>
      <Glyph color={color ?? tone.text} size={size} />
    </View>
  )
}
