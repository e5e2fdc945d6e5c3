import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { askToConfirm, showToast } from '@components/Overlays/overlays'
import { Sheet } from '@components/Sheet'
import { TextField } from '@components/TextField'
import { useAction } from '@hooks/useAction'
import { useZodForm } from '@hooks/useZodForm'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import type { LineDocument } from '@pli/domain/attachments/records'
import { nameSchema } from '@pli/domain/schemas'
import { goBack } from '@utils/goBack'
import * as z from 'zod'

const schema = z.object({ title: nameSchema })

type EditSheetProps = { document: LineDocument; onClose: () => void }

export function EditSheet({ document: { id: documentId, title }, onClose }: EditSheetProps) {
  const { issue } = useWorkspace()
  const form = useZodForm(schema, { title })
  const save = useAction(
    form.handleSubmit(async values => {
      if (form.isDirty) await issue('renameDocument', { documentId, ...values })
      onClose()
    })
  )
  const remove = useAction(async () => {
    const message = 'It goes for everyone in the company.'
    const question = { confirmLabel: 'Delete document', isDestructive: true, message, title: `Delete ${title}?` }
    if (!(await askToConfirm(question))) return
    await issue('deleteDocument', { documentId })
    showToast(`${title} deleted.`)
    goBack()
  })

  return (
    <Sheet
      footer={
        <ButtonRow>
          <Button icon="trash" label="Delete" onPress={remove.run} variant="danger" />
          <Button isBusy={save.isBusy} isWide label="Save" onPress={save.run} />
        </ButtonRow>
      }
      isDirty={form.isDirty}
      onClose={onClose}
      title="Edit document"
    >
      <Block>
        <TextField {...form.field('title')} label="Title" onSubmitEditing={() => save.run()} returnKeyType="done" />
      </Block>
    </Sheet>
  )
}
