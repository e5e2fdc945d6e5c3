import { Button } from '@components/Button'
import { Failure } from '@components/Failure'
import { Text } from '@components/Text'
import { TextField } from '@components/TextField'
import { useAction } from '@hooks/useAction'
import { useZodForm } from '@hooks/useZodForm'
import { newCompanySchema } from '@pli/domain/api/accounts'

import { Step } from './Step'
import { TrialNotice } from './TrialNotice'
import { createCompany } from './useCases/manageAccount'
import { useProof } from './useProof'
import { useServerInfo } from './useServerInfo'

export function NewCompanyScreen() {
  const proof = useProof()
  const { info } = useServerInfo()
  const form = useZodForm(newCompanySchema, { name: '' })
  const create = useAction(
    form.handleSubmit(values => proof.guard(() => createCompany(values.name))),
    { isInline: true }
  )

  return (
    <Step
      footer={
        <>
          <Failure message={create.error} />
          <Button isBusy={create.isBusy} label="Create company" onPress={create.run} />
        </>
      }
      title="Create a company"
    >
      <Text color="muted">
        You become its first Transmission Line Coordinator (TLC): you add its lines, invite its people and assign its
        repairs.
      </Text>
      <TextField
        {...form.field('name')}
        autoCapitalize="words"
        autoComplete="organization"
        autoFocus
        label="Company name"
        onSubmitEditing={() => create.run()}
      />
      {info?.hasTrials && <TrialNotice />}
      {proof.sheet}
    </Step>
  )
}
