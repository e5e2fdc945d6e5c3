import { Notice } from '@components/Notice'
import type { Account } from '@pli/domain/api/accounts'
import { useState } from 'react'

import { EmailSheet } from './EmailSheet'

type EmailReminderProps = { account: Account }

/** For an account that a passkey opened, which nothing else can open until it has a confirmed address. */
export function EmailReminder({ account }: EmailReminderProps) {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      {!account.isEmailConfirmed && (
        <Notice
          icon="mail"
          kind="warning"
          message="Confirm your email address. Until then, only your passkey opens this account."
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <EmailSheet email={account.email} onClose={() => setIsOpen(false)} title="Confirm your email" />}
    </>
  )
}
