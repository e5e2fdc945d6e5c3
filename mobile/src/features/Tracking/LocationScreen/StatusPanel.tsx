import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { Icon } from '@components/Icon'
import { Text } from '@components/Text'
import { colors, sizes, space } from '@constants/theme'
import { useAction } from '@hooks/useAction'
import { dismissInterruption, mendTracking } from '@modules/location/tracking/mendTracking'
import { StyleSheet, View } from 'react-native'

import { useTrackingStatus } from '../useTrackingStatus'

export function StatusPanel() {
  const { action, detail, icon, isFault, label, state } = useTrackingStatus()
  const { isBusy, run: mend } = useAction(mendTracking)
  const fill = isFault ? colors.warningFill : state === 'off' ? colors.field : colors.selectedStrong

  return (
    <Block style={[styles.panel, { backgroundColor: fill }]}>
      <View style={styles.heading}>
        <Icon name={icon} size={sizes.iconLarge} />
        <Text aria-level={2} role="heading" style={styles.label} variant="heading">
          {label}
        </Text>
      </View>
      <Text>{detail}</Text>
      {action && (
        <ButtonRow>
          {state === 'interrupted' && <Button label="Dismiss" onPress={dismissInterruption} variant="secondary" />}
          <Button isBusy={isBusy} isWide label={action.label} onPress={() => mend(action.remedy)} />
        </ButtonRow>
      )}
    </Block>
  )
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: space.md },
  label: { flex: 1 },
  panel: { gap: space.md }
})
