import { showToast } from '@components/Overlays/overlays'
import { useAction } from '@hooks/useAction'
import { codeSchema } from '@pli/domain/api/accounts'
import { useState } from 'react'

import { requestCode } from './useCases/signIn'

export type CodeEntry = ReturnType<typeof useCodeEntry>

/** A code is sent as soon as its last digit is typed or pasted. */
export function useCodeEntry(email: string, onCode: (code: string) => Promise<void>) {
  const [typed, setTyped] = useState('')
  const check = useAction(
    (text: string) => {
      const { data, error } = codeSchema.safeParse(text)

      return data ? onCode(data) : Promise.reject(new Error(error?.issues[0]?.message))
    },
    { isInline: true }
  )
  const resend = useAction(async () => {
    await requestCode(email)
    setTyped('')
    showToast('A new code was sent. Earlier ones no longer work.')
  })

  function type(text: string): void {
    setTyped(text)
    if (codeSchema.safeParse(text).success) check.run(text)
  }

  return { email, error: check.error, isBusy: check.isBusy, resend, submit: () => check.run(typed), type, typed }
}
