import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { Text } from '@components/Text'
import { colors, sizes, space } from '@constants/theme'
import { useCan } from '@modules/workspace/useWorkspace'
import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'

type EmptyMapProps = { isLoading: boolean }

export function EmptyMap({ isLoading }: EmptyMapProps) {
  const canEdit = useCan('editAssets')
  const advice = canEdit
    ? 'Add a line with its poles, or import them from a file.'
    : 'Poles and substations show here once a coordinator adds them.'

  return (
    <View style={styles.layer}>
      <Block style={styles.panel}>
        <View style={styles.words}>
          <Text role="heading" variant="heading">
            {isLoading ? 'Fetching your lines' : 'Nothing on the map yet'}
          </Text>
          <Text color="muted">{isLoading ? 'The first sync needs a connection.' : advice}</Text>
        </View>
        {canEdit && !isLoading && (
          <ButtonRow>
            <Button icon="upload" label="Import" onPress={() => router.push('/import-assets')} variant="secondary" />
            <Button icon="add" isWide label="Add line" onPress={() => router.push('/line/new')} />
          </ButtonRow>
        )}
      </Block>
    </View>
  )
}

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    bottom: space.xl,
    left: space.md,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: space.md
  },
  panel: {
    backgroundColor: colors.white,
    borderColor: colors.hairline,
    borderWidth: sizes.hairline,
    maxWidth: sizes.dialog,
    width: '100%'
  },
  words: { gap: space.xs }
})
