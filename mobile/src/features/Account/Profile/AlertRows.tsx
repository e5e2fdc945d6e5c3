import { ListRow } from '@components/ListRow'
import { SwitchRow } from '@components/SwitchRow'
import { useAction } from '@hooks/useAction'
import { useJobAlerts } from '@modules/jobs/useJobAlerts'
import { request } from '@modules/session/request'
import { useStoredQuery } from '@modules/workspace/useStoredQuery'
import { useCan } from '@modules/workspace/useWorkspace'
import type { Account } from '@pli/domain/api/accounts'
import type { MailState } from '@pli/domain/api/mail'

const PATH = '/me/mail'

/** How a coordinator hears of critical repairs, and a crew of its jobs. */
export function AlertRows({ account }: { account: Account }) {
  const isCoordinator = useCan('coordinateRepairs')
  const isCrew = useCan('workOnRepairs')
  const alerts = useJobAlerts()
  const { data: mail, refetch } = useStoredQuery<MailState>(PATH, isCoordinator || isCrew)
  const switching = useAction(async (isOn: boolean) => {
    await request(PATH, { body: { isOn }, method: 'PATCH' })
    await refetch({ throwOnError: true })
  })
  const about = isCoordinator ? 'New critical repairs' : 'Jobs that you have not opened after 5 minutes'

  return (
    <>
      {(isCoordinator || isCrew) && mail?.isOffered && (
        <SwitchRow
          icon="send"
          isOn={mail.isOn}
          onChange={switching.run}
          subtitle={account.isEmailConfirmed ? about : 'None is sent until you confirm your address'}
          title="Email alerts"
        />
      )}
      {isCrew && alerts.isOff && (
        <ListRow icon="bell" onPress={alerts.turnOn} subtitle="Off. Tap to hear of new jobs" title="Job alerts" />
      )}
    </>
  )
}
