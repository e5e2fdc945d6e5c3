import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { Icon } from '@components/Icon'
import { Screen } from '@components/Screen'
import { Text } from '@components/Text'
import type { IconName } from '@constants/icons'
import { sizes, tones } from '@constants/theme'
import { useAction } from '@hooks/useAction'
import type { ReactNode } from 'react'

type StepProps = {
  acceptLabel: string
  children?: ReactNode
  icon: IconName
  message: string
  onAccept: () => Promise<void>
  onDecline: () => void
  title: string
}

/** One dark page that says what a system prompt is for, before it shows. */
export function Step({ acceptLabel, children, icon, message, onAccept, onDecline, title }: StepProps) {
  const { isBusy, run } = useAction(onAccept)

  return (
    <Screen
      footer={
        <ButtonRow>
          <Button label="Not now" onPress={onDecline} variant="secondary" />
          <Button isBusy={isBusy} isWide label={acceptLabel} onPress={run} />
        </ButtonRow>
      }
      onBack={onDecline}
      tone="dark"
    >
      <Block>
        <Icon color={tones.dark.accent} name={icon} size={sizes.target} />
        <Text role="heading" variant="display">
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </Block>
      {children}
    </Screen>
  )
}
