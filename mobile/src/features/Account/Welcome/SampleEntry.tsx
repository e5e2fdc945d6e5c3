import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { Text } from '@components/Text'
import { space } from '@constants/theme'
import { useAction } from '@hooks/useAction'
import { isRefusal } from '@pli/domain/api/errors'
import { ROLE_LABELS, type Role } from '@pli/domain/members/rights'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { enterSample } from '../useCases/signIn'
import { SampleCodeSheet } from './SampleCodeSheet'

const ROLES_ON_OFFER: Role[] = ['tlc', 'inspector', 'lineman', 'contractor']

export function SampleEntry() {
  const [chosen, setChosen] = useState<Role>()
  const [isAskingCode, setIsAskingCode] = useState(false)
  const entry = useAction((role: Role) => {
    setChosen(role)

    return enterSample(role).catch((error: unknown) =>
      isRefusal(error, 'forbidden') ? setIsAskingCode(true) : Promise.reject(error)
    )
  })

  return (
    <View style={styles.frame}>
      <Text variant="captionStrong">Explore the sample company as</Text>
      <ButtonRow>
        {ROLES_ON_OFFER.map(role => (
          <Button
            isBusy={entry.isBusy && role === chosen}
            key={role}
            label={ROLE_LABELS[role]}
            onPress={() => entry.run(role)}
            style={styles.role}
            variant="secondary"
          />
        ))}
      </ButtonRow>
      {isAskingCode && chosen && <SampleCodeSheet onClose={() => setIsAskingCode(false)} sampleRole={chosen} />}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { gap: space.sm },
  role: { flexBasis: '45%', flexGrow: 1, paddingHorizontal: space.xs }
})
