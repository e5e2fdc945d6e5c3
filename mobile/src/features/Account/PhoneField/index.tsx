import { Icon } from '@components/Icon'
import { Text } from '@components/Text'
import { TextField } from '@components/TextField'
import { Touchable } from '@components/Touchable'
import { sizes, space } from '@constants/theme'
import { useTone } from '@hooks/useTone'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { findCountry } from './countries'
import { CountrySheet } from './CountrySheet'
import { Flag } from './Flag'

type PhoneFieldProps = {
  countryCode: string
  error?: string
  onChangeCountry: (countryCode: string) => void
  onChangeText: (phone: string) => void
  onSubmitEditing: () => void
  value: string
}

export function PhoneField({ countryCode, onChangeCountry, ...field }: PhoneFieldProps) {
  const tone = useTone()
  const [isPicking, setIsPicking] = useState(false)
  const { dialingCode, name } = findCountry(countryCode)

  function choose(code: string): void {
    onChangeCountry(code)
    setIsPicking(false)
  }

  return (
    <>
      <TextField
        {...field}
        autoComplete="tel"
        hint="Your company's members can call you on it."
        inputMode="tel"
        label="Phone number"
        leading={
          <Touchable
            aria-label={`Country: ${name} ${dialingCode}`}
            isFilled
            onPress={() => setIsPicking(true)}
            style={[styles.country, { borderColor: tone.hairline }]}
          >
            <Flag code={countryCode} />
            <Text maxFontSizeMultiplier={1.5}>{dialingCode}</Text>
            <Icon name="chevronDown" size={sizes.iconSmall} />
          </Touchable>
        }
      />
      {isPicking && <CountrySheet chosen={countryCode} onChoose={choose} onClose={() => setIsPicking(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  country: {
    alignItems: 'center',
    alignSelf: 'stretch',
    borderRightWidth: sizes.hairline,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md
  }
})
