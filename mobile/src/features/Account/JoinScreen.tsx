import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { Notice } from '@components/Notice'
import { Text } from '@components/Text'
import { TextField } from '@components/TextField'
import { useAction } from '@hooks/useAction'
import { useZodForm } from '@hooks/useZodForm'
import { useSession } from '@modules/session/session'
import { INVITE_LENGTH, inviteSchema } from '@pli/domain/api/accounts'
import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'

import { codeStyles } from './codeStyles'
import { EmailReminder } from './EmailReminder'
import { Step } from './Step'
import { useAccount } from './useAccount'
import { joinCompany } from './useCases/manageAccount'
import { useLeaving } from './useLeaving'
import { useProof } from './useProof'

export function JoinScreen() {
  const account = useAccount()
  const hasLeft = useSession(session => session.notice === 'left')
  const proof = useProof()
  const { deletion, signOut } = useLeaving(proof)
  const form = useZodForm(inviteSchema, { inviteCode: '' })
  const join = useAction(
    form.handleSubmit(values => proof.guard(() => joinCompany(values.inviteCode))),
    { isInline: true }
  )
  if (!account) return null

  return (
    <Step
      footer={
        <>
          <Button isBusy={join.isBusy} label="Join company" onPress={join.run} />
          <Button label="Create a company instead" onPress={() => router.push('/join/create')} variant="secondary" />
        </>
      }
      hasBack={false}
      title="Join your company"
    >
      {account.removedFrom.length > 0 && !hasLeft && (
        <Notice
          icon="info"
          kind="warning"
          message="You were removed from your company, and its data is no longer on this device. To return, ask for a new invite code."
        />
      )}
      <EmailReminder account={account} />
      <TextField
        {...form.field('inviteCode')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        error={form.field('inviteCode').error ?? join.error}
        hint={`${INVITE_LENGTH} letters and digits, from your coordinator. You join as an inspector, and they can change your role.`}
        inputStyle={codeStyles.input}
        label="Invite code"
        onSubmitEditing={() => join.run()}
      />
      <View style={styles.account}>
        <Text color="muted" style={styles.name} variant="caption">
          Signed in as {account.name}
        </Text>
        <ButtonRow>
          <Button isWide label="Sign out" onPress={signOut.run} variant="quiet" />
          <Button isWide label="Delete account" onPress={deletion.run} variant="quiet" />
        </ButtonRow>
      </View>
      {proof.sheet}
    </Step>
  )
}

const styles = StyleSheet.create({
  account: { marginTop: 'auto' },
  name: { textAlign: 'center' }
})
