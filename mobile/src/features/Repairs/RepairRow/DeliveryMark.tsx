import { Icon } from '@components/Icon'
import { Text } from '@components/Text'
import { sizes, space, tones } from '@constants/theme'
import { useDelivery } from '@hooks/useDelivery'
import type { Repair } from '@pli/domain/records'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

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
  // An id and not a flag, since the list reuses this component for other repairs.
  const [changedId, setChangedId] = useState<string>()
  if (state !== 'sent' && changedId !== repair.id) setChangedId(repair.id)
  if (changedId !== repair.id) {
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
