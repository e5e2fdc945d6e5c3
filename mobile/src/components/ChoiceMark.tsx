import { sizes, space } from '@constants/theme'
import { useTone } from '@hooks/useTone'
import { StyleSheet, View } from 'react-native'

import { Icon } from './Icon'

type ChoiceMarkProps = { isChecked: boolean; kind?: 'checkbox' | 'radio' }

/** The box or circle alone. The pressable around it carries the role and state. */
export function ChoiceMark({ isChecked, kind = 'checkbox' }: ChoiceMarkProps) {
  const tone = useTone()
  const surface = isChecked ? { backgroundColor: tone.primary, borderColor: tone.primary } : { borderColor: tone.muted }

  return (
    <View style={[styles.mark, kind === 'radio' && styles.round, surface]}>
      {isChecked && <Icon color={tone.onPrimary} name="check" size={sizes.iconSmall} />}
    </View>
  )
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', borderWidth: space.xxs, height: 22, justifyContent: 'center', width: 22 },
  round: { borderRadius: space.md }
})
