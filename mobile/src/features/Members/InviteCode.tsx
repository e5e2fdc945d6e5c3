import { queryClient } from '@api/queryClient'
import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { askToConfirm, showToast } from '@components/Overlays/overlays'
import { Text } from '@components/Text'
import { colors, space } from '@constants/theme'
import { useAction } from '@hooks/useAction'
import { request } from '@modules/session/request'
import { useSession } from '@modules/session/session'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { SECOND } from '@pli/domain/time'
import { useQuery } from '@tanstack/react-query'
import { messageOf } from '@utils/messageOf'
import { setStringAsync } from 'expo-clipboard'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

type InviteCodeProps = {
  /** Each removal changes the code. */
  removals: number
}

export function InviteCode({ removals }: InviteCodeProps) {
  const serverUrl = useSession(session => session.serverUrl)
  const { name } = useWorkspace()
  const invite = useQuery(
    {
      gcTime: 0,
      queryFn: ({ signal }) => request<{ inviteCode: string }>('/companies/invite', { signal }),
      queryKey: ['inviteCode', name, removals],
      refetchInterval: query => query.state.status === 'error' && 10 * SECOND
    },
    queryClient
  )
  const code = invite.data?.inviteCode
  const copy = useAction(async (text: string) => {
    if (!(await setStringAsync(text))) throw new Error('The code could not be copied.')
    showToast('Invite code copied.')
  })
  const replace = useAction(async () => {
    const question = {
      confirmLabel: 'Replace code',
      message: 'The current code stops working. Those who have joined stay.',
      title: 'Replace the invite code?'
    }
    if (!(await askToConfirm(question))) return
    await request('/companies/invite', { method: 'POST' })
    await invite.refetch()
  })

  return (
    <Block style={styles.panel}>
      <View style={styles.text}>
        <Text variant="captionStrong">Invite code</Text>
        {invite.isError && <Text color="danger">{messageOf(invite.error)}</Text>}
        {invite.isPending && <ActivityIndicator aria-label="Loading the invite code" color={colors.muted} />}
        {invite.isSuccess && (
          <>
            <Text maxFontSizeMultiplier={1.2} selectable style={styles.code} testID="invite-code" variant="display">
              {code}
            </Text>
            <Text color="muted" variant="caption">
              Whoever signs up at {new URL(serverUrl).host} and enters this code joins as an inspector.
            </Text>
          </>
        )}
      </View>
      {invite.isError && (
        <Button
          isBusy={invite.isFetching}
          label="Try again"
          onPress={() => void invite.refetch()}
          variant="secondary"
        />
      )}
      {invite.isSuccess && !!code && (
        <ButtonRow>
          <Button icon="copy" isWide label="Copy code" onPress={() => copy.run(code)} />
          <Button icon="refresh" isBusy={replace.isBusy} label="Replace" onPress={replace.run} variant="secondary" />
        </ButtonRow>
      )}
    </Block>
  )
}

const styles = StyleSheet.create({
  code: { letterSpacing: space.xs },
  panel: { backgroundColor: colors.field },
  text: { alignItems: 'flex-start', gap: space.xs }
})
