import { space } from '@constants/theme'
import { StyleSheet, View } from 'react-native'

import { Icon } from './Icon'
import { TextField } from './TextField'
import { Tile } from './Tile'

type SearchFieldProps = {
  autoFocus?: boolean
  label: string
  onChangeText: (text: string) => void
  placeholder?: string
  value: string
}

export function SearchField({ label, onChangeText, placeholder = label, value, ...rest }: SearchFieldProps) {
  return (
    <TextField
      {...rest}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      isLabelHidden
      label={label}
      leading={
        <View style={styles.icon}>
          <Icon name="search" />
        </View>
      }
      onChangeText={onChangeText}
      placeholder={placeholder}
      roomBelow={Infinity}
      trailing={value !== '' && <Tile icon="close" isBare label="Clear search" onPress={() => onChangeText('')} />}
      value={value}
    />
  )
}

const styles = StyleSheet.create({
  icon: { paddingLeft: space.md }
})
