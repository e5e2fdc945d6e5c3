import { queryClient } from '@api/queryClient'
import { Button } from '@components/Button'
import { EmptyState } from '@components/EmptyState'
import { ListRow } from '@components/ListRow'
import { askToConfirm, showToast } from '@components/Overlays/overlays'
import { Screen } from '@components/Screen'
import { Section } from '@components/Section'
import { useAction } from '@hooks/useAction'
import { useNow } from '@hooks/useNow'
import { request } from '@modules/session/request'
import type { Devices } from '@pli/domain/api/accounts'
import { SECOND } from '@pli/domain/time'
import { useQuery } from '@tanstack/react-query'
import { formatDay, formatMoment } from '@utils/formatTime'
import { messageOf } from '@utils/messageOf'

import { addPasskey } from './useCases/manageAccount'
import { useProof } from './useProof'
import { useServerInfo } from './useServerInfo'

type Device = Devices['devices'][number]
type Passkey = Devices['passkeys'][number]

function describeDevice({ createdAt, isCurrent, lastUsedAt }: Device, now: number): string {
  const use = isCurrent ? 'This device' : `Last used ${formatDay(lastUsedAt, now)}`

  return createdAt === null ? use : `${use}\nSigned in ${formatMoment(createdAt, now)}`
}

export function DevicesScreen() {
  const now = useNow()
  const proof = useProof()
  const { hasPasskeys } = useServerInfo()
  const list = useQuery(
    {
      gcTime: 0,
      queryFn: ({ signal }) => request<Devices>('/me/devices', { signal }),
      queryKey: ['devices'],
      refetchInterval: query => query.state.status === 'error' && 10 * SECOND
    },
    queryClient
  )

  async function finish(message: string): Promise<void> {
    await list.refetch()
    showToast(message)
  }

  const signOut = useAction(async ({ id, name }: Device) => {
    const isConfirmed = await askToConfirm({
      confirmLabel: 'Sign out device',
      message:
        'It is signed out when it next reaches the server, and keeps its unsent work for your next sign-in there.',
      title: `Sign out ${name ?? 'this device'}?`
    })
    if (!isConfirmed) return
    await request(`/me/devices/${id}`, { method: 'DELETE' })
    await finish('That device must sign in again.')
  })
  const remove = useAction(async ({ id }: Passkey) => {
    const isConfirmed = await askToConfirm({
      confirmLabel: 'Remove passkey',
      isDestructive: true,
      message: 'It will no longer open your account. Devices that are signed in stay so.',
      title: 'Remove this passkey?'
    })
    if (isConfirmed && (await proof.guard(() => request(`/me/passkeys/${id}`, { method: 'DELETE' })))) {
      await finish('Passkey removed.')
    }
  })
  const add = useAction(async () => {
    if (await proof.guard(addPasskey)) await finish('Passkey added. You can sign in with it from now on.')
  })

  return (
    <Screen
      footer={
        hasPasskeys &&
        list.isSuccess && <Button icon="key" isBusy={add.isBusy} label="Add a passkey" onPress={add.run} />
      }
      title="Devices and passkeys"
    >
      {list.isPending && <EmptyState isLoading title="Asking the server" />}
      {list.isError && (
        <EmptyState icon="cloudOff" message={messageOf(list.error)} title="The list could not be fetched">
          <Button isBusy={list.isFetching} label="Try again" onPress={() => void list.refetch()} />
        </EmptyState>
      )}
      {list.isSuccess && (
        <>
          <Section title="Signed in">
            {list.data.devices.map(device => (
              <ListRow
                actions={
                  !device.isCurrent && (
                    <Button label="Sign out" onPress={() => signOut.run(device)} variant="secondary" />
                  )
                }
                icon="device"
                key={device.id}
                subtitle={describeDevice(device, now)}
                title={device.name ?? 'Unnamed device'}
              />
            ))}
          </Section>
          <Section
            empty={list.data.passkeys.length === 0 && 'None yet. A passkey signs you in with no code.'}
            title="Passkeys"
          >
            {list.data.passkeys.map(passkey => (
              <ListRow
                actions={<Button label="Remove" onPress={() => remove.run(passkey)} variant="secondary" />}
                icon="key"
                key={passkey.id}
                subtitle={passkey.createdAt === null ? undefined : `Added ${formatMoment(passkey.createdAt, now)}`}
                title={passkey.name ? `Made on ${passkey.name}` : 'Passkey'}
              />
            ))}
          </Section>
        </>
      )}
      {proof.sheet}
    </Screen>
  )
}
