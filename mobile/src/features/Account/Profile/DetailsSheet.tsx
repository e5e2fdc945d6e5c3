import { FormSheet } from '@components/Sheet/FormSheet'
import { TextField } from '@components/TextField'
import { useAction } from '@hooks/useAction'
import { useZodForm } from '@hooks/useZodForm'
import { profileSchema, type Account } from '@pli/domain/api/accounts'
import { formatNational } from '@pli/domain/members/phone'

import { PhoneField } from '../PhoneField'
import { saveProfile } from '../useCases/manageAccount'

type DetailsSheetProps = { account: Account; onClose: () => void }

export function DetailsSheet({ account: { countryCode, name, phoneE164 }, onClose }: DetailsSheetProps) {
  const form = useZodForm(profileSchema, { countryCode, name, phone: formatNational(phoneE164) })
  const save = useAction(
    form.handleSubmit(async profile => {
      if (form.isDirty) await saveProfile(profile)
      onClose()
    }),
    { isInline: true }
  )

  return (
    <FormSheet action={save} isDirty={form.isDirty} onClose={onClose} title="Your details">
      <TextField {...form.field('name')} autoCapitalize="words" autoComplete="name" label="Full name" />
      <PhoneField
        {...form.field('phone')}
        countryCode={form.values.countryCode}
        onChangeCountry={code => form.set({ countryCode: code })}
        onSubmitEditing={() => save.run()}
      />
    </FormSheet>
  )
}
