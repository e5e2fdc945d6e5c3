import { Button } from '@components/Button'
import { Icon } from '@components/Icon'
import { Notice } from '@components/Notice'
import { Text } from '@components/Text'
import { colors, space } from '@constants/theme'
import { useSession } from '@modules/session/session'
import { router } from 'expo-router'
import { useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'

import { SignInScreen } from '../SignInScreen'
import { Step } from '../Step'
import { useServerInfo } from '../useServerInfo'
import { SampleEntry } from './SampleEntry'
import { ServerSheet } from './ServerSheet'

/** A browser talks to the server that served it. */
const CAN_CHOOSE_SERVER = Platform.OS !== 'web'

export function WelcomeScreen() {
  const serverUrl = useSession(session => session.serverUrl)
  const hasExpired = useSession(({ notice }) => notice === 'ended' || notice === 'expired')
  const { info, isUnreachable } = useServerInfo()
  const [isChoosingServer, setIsChoosingServer] = useState(false)
  if (hasExpired) return <SignInScreen onBack={() => useSession.setState({ notice: null })} />

  const footer = serverUrl ? (
    <>
      <Button label="Sign up" onPress={() => router.push('/welcome/sign-up')} />
      <Button label="Sign in" onPress={() => router.push('/welcome/sign-in')} variant="secondary" />
      {CAN_CHOOSE_SERVER && (
        <Button
          icon="server"
          label={`Server: ${new URL(serverUrl).host}`}
          onPress={() => setIsChoosingServer(true)}
          variant="quiet"
        />
      )}
    </>
  ) : (
    <Button icon="server" label="Connect to your company's server" onPress={() => setIsChoosingServer(true)} />
  )

  return (
    <Step footer={footer} hasBack={false}>
      <View style={styles.hero}>
        <Icon color={colors.accentBright} name="pole" size={64} />
        <Text role="heading" variant="display">
          Power Line Inspection
        </Text>
        <Text color="muted">
          Inspect lines, poles and substations, with or without signal, and follow every repair until it is verified.
        </Text>
      </View>
      {isUnreachable && (
        <Notice icon="cloudOff" kind="warning" message="The server cannot be reached. Signing in needs a connection." />
      )}
      {info?.hasSample && <SampleEntry />}
      {isChoosingServer && <ServerSheet onClose={() => setIsChoosingServer(false)} />}
    </Step>
  )
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: space.md, justifyContent: 'center', paddingVertical: space.xl }
})
