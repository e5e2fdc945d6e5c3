import { colors, sizes, space } from '@constants/theme'
import { StyleSheet, View } from 'react-native'

import { Block } from '../Block'
import { Button } from '../Button'
import { ButtonRow } from '../ButtonRow'
import { Layer } from '../Layer'
import { ScrollArea } from '../ScrollArea'
import { Text } from '../Text'
import { useOverlays } from './overlays'

export function ConfirmDialog() {
  const question = useOverlays(state => state.question)
  if (!question) return null
  const { answer, cancelLabel = 'Cancel', confirmLabel, isDestructive, message, title } = question

  return (
    <Layer label={title} onClose={() => answer(false)}>
      <View style={styles.scrim}>
        <ScrollArea style={styles.dialog}>
          <Block>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {!!message && <Text>{message}</Text>}
            <ButtonRow>
              <Button isWide label={cancelLabel} onPress={() => answer(false)} variant="secondary" />
              <Button
                isWide
                label={confirmLabel}
                onPress={() => answer(true)}
                variant={isDestructive ? 'destructive' : 'primary'}
              />
            </ButtonRow>
          </Block>
        </ScrollArea>
      </View>
    </Layer>
  )
}

const styles = StyleSheet.create({
  dialog: { backgroundColor: colors.white, flexGrow: 0, maxHeight: '85%', maxWidth: sizes.dialog, width: '100%' },
  scrim: { alignItems: 'center', backgroundColor: colors.scrim, flex: 1, justifyContent: 'center', padding: space.lg }
})
