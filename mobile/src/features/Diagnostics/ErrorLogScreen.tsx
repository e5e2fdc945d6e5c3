import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { EmptyState } from '@components/EmptyState'
import { ListRow } from '@components/ListRow'
import { Screen } from '@components/Screen'
import { Text } from '@components/Text'
import { useAction } from '@hooks/useAction'
import { useNow } from '@hooks/useNow'
import { ERROR_LOG_LENGTH } from '@pli/domain/api/diagnostics'
import { formatMoment } from '@utils/formatTime'
import { useEffect } from 'react'

import { clearErrors, isOwn, sendErrors, useErrorLog } from './errorLog'

const EXPLANATION = `The app keeps its last ${ERROR_LOG_LENGTH} errors and sends them to your company's server, linked to your account. They hold no positions.`

export function ErrorLogScreen() {
  const errors = useErrorLog(log => log.errors).filter(isOwn)
  const now = useNow()
  const clear = useAction(clearErrors)
  useEffect(() => void sendErrors(), [])

  if (errors.length === 0) {
    return (
      <Screen title="Error log">
        <EmptyState icon="checkCircle" message={EXPLANATION} title="No errors" />
      </Screen>
    )
  }

  return (
    <Screen
      footer={<Button label="Clear from this device" onPress={clear.run} variant="secondary" />}
      title="Error log"
    >
      <Block>
        <Text color="muted" variant="caption">
          {EXPLANATION}
        </Text>
      </Block>
      {errors.map(error => (
        <ListRow
          key={error.id}
          subtitle={`${formatMoment(error.at, now)} · ${error.isSent ? 'Sent' : 'Not sent yet'}`}
          title={error.message}
        />
      ))}
    </Screen>
  )
}
