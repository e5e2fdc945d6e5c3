import { Icon } from '@components/Icon'
import { Text } from '@components/Text'
import { sizes, space, tones } from '@constants/theme'
import { useDelivery } from '@modules/workspace/useDelivery'
import type { Repair } from '@pli/domain/repairs/records'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { stageOf } from '../query/steadyRows'
import { repairNumber } from '../utils/wording'

const MARKS = {
  refused: { color: 'danger', icon: 'alert', label: 'Refused' },
  sent: { color: 'ok', icon: 'cloudCheck', label: 'Sent' },
  waiting: { color: 'text', icon: 'cloudUpload', label: 'Not sent' }
} as const

type DeliveryMarkProps = { repair: Repair }

/** Whether this device's change has reached the office. A repair that it has not changed shows its number. */
export function DeliveryMark({ repair }: DeliveryMarkProps) {
  const { state } = useDelivery(repair.id)
  // The mark ends when someone else moves the repair on, or the list reuses this component for another.
  const stage = stageOf(repair)
  const [ownStage, setOwnStage] = useState<string>()
  if (state !== 'sent' && ownStage !== stage) setOwnStage(stage)
  if (ownStage !== stage) {
    return (
      <Text color="muted" variant="caption">
        {repairNumber(repair)}
      </Text>
    )
  }
  const { color, icon, label } = MARKS[state]

  return (
    <View style={styles.mark}>
      <Icon color={tones.light[color]} name={icon} size={sizes.iconSmall} />
      <Text color={color} variant="captionStrong">
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', flexDirection: 'row', gap: space.xs }
})
