import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { showToast } from '@components/Overlays/overlays'
import { Text } from '@components/Text'
import { TextField } from '@components/TextField'
import { space } from '@constants/theme'
import { useAction } from '@hooks/useAction'
import type { Form } from '@hooks/useZodForm'
import { distanceUnit } from '@modules/location/distanceUnit'
import { formatDistance } from '@modules/location/formatDistance'
import { takeFreshFix } from '@modules/location/receiver'
import { usePosition } from '@modules/location/usePosition'
import { MapCanvas } from '@modules/map/MapCanvas'
import type { MapPin } from '@modules/map/types'
import type { Point } from '@pli/domain/location/geo'
import { useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'

import { placeFormSchema, type PlaceValues } from './fields'

type PlaceFieldsProps = {
  form: Form<PlaceValues>
  /** Assets nearby, to pick a place by. */
  landmarks: readonly MapPin[]
}

type PickingMapProps = Pick<PlaceFieldsProps, 'landmarks'> & {
  onPick: (point: Point) => void
  picked: Point | undefined
}

const MAP_HEIGHT = 320
const DECIMALS = 6
// The decimal pad has no minus sign.
const KEYPAD = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation'

function PickingMap({ landmarks, onPick, picked }: PickingMapProps) {
  const position = usePosition()
  const [start] = useState(picked && [picked])

  return (
    <>
      <Text color="muted" variant="caption">
        Tap the map where it stands.
      </Text>
      <View style={styles.map}>
        <MapCanvas
          fit={start}
          label="Map to pick a position"
          onPick={onPick}
          picked={picked}
          pins={landmarks}
          position={position}
        />
      </View>
    </>
  )
}

/** A position that is typed, picked on the map or taken from the device. */
export function PlaceFields({ form, landmarks }: PlaceFieldsProps) {
  const [isPicking, setIsPicking] = useState(false)
  const place = ({ lat, lon }: Point) => form.set({ lat: lat.toFixed(DECIMALS), lon: lon.toFixed(DECIMALS) })
  const locate = useAction(async () => {
    const fix = await takeFreshFix()
    if (!fix) return showToast('This device has no position. Allow location, or type or pick the position.', 'danger')
    place(fix)
    if (fix.accuracyM !== null) showToast(`Position taken, to within ${formatDistance(fix.accuracyM, distanceUnit())}.`)
  })

  return (
    <>
      <View style={styles.pair}>
        <TextField {...form.field('lat')} keyboardType={KEYPAD} label="Latitude" style={styles.half} />
        <TextField {...form.field('lon')} keyboardType={KEYPAD} label="Longitude" style={styles.half} />
      </View>
      <ButtonRow>
        <Button
          icon="locate"
          isBusy={locate.isBusy}
          isWide
          label="Use my position"
          onPress={locate.run}
          variant="secondary"
        />
        <Button
          icon="map"
          isWide
          label={isPicking ? 'Hide map' : 'Pick on map'}
          onPress={() => setIsPicking(!isPicking)}
          variant="secondary"
        />
      </ButtonRow>
      {isPicking && (
        <PickingMap landmarks={landmarks} onPick={place} picked={placeFormSchema.safeParse(form.values).data} />
      )}
      <TextField {...form.field('address')} hint="Left empty, the nearest road is shown." label="Address (optional)" />
    </>
  )
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  map: { height: MAP_HEIGHT },
  pair: { flexDirection: 'row', gap: space.md }
})
