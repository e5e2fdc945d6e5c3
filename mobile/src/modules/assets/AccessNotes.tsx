import { ListRow } from '@components/ListRow'
import { FormSheet } from '@components/Sheet/FormSheet'
import { TextField } from '@components/TextField'
import { useAction } from '@hooks/useAction'
import { useZodForm } from '@hooks/useZodForm'
import { useRecord } from '@modules/workspace/useRecords'
import { useCan, useWorkspace } from '@modules/workspace/useWorkspace'
import type { AssetRef } from '@pli/domain/assets/records'
import { noteSchema } from '@pli/domain/schemas'
import { useState } from 'react'
import * as z from 'zod'

const schema = z.object({ note: noteSchema })

type AccessNotesProps = Pick<AssetRef, 'assetId' | 'assetType'> & { isReadOnly?: boolean }
type AccessNoteSheetProps = AccessNotesProps & { note: string; onClose: () => void }

function AccessNoteSheet({ assetId, assetType, note, onClose }: AccessNoteSheetProps) {
  const { issue } = useWorkspace()
  const form = useZodForm(schema, { note })
  const save = useAction(
    form.handleSubmit(async values => {
      if (form.isDirty) await issue('setAccessNote', { assetId, assetType, note: values.note })
      onClose()
    }),
    { isInline: true }
  )

  return (
    <FormSheet action={save} isDirty={form.isDirty} onClose={onClose} title="Access note">
      <TextField
        {...form.field('note')}
        hint={`It shows on each job at this ${assetType}, and in Directions.`}
        label="Gate, key, landowner"
        multiline
      />
    </FormSheet>
  )
}

/** How to get to an asset: its own note, which a coordinator edits here, and for a pole also its line's. */
export function AccessNotes({ assetId, assetType, isReadOnly = false }: AccessNotesProps) {
  const asset = useRecord(`${assetType}s`, assetId)
  const lineNote = useRecord('lines', asset && 'lineId' in asset ? asset.lineId : null)?.accessNote
  const canEdit = useCan('editAssets') && !isReadOnly && asset?.deletedAt === null
  const [isEditing, setIsEditing] = useState(false)
  const note = asset?.accessNote ?? ''
  const edit = canEdit ? () => setIsEditing(true) : undefined

  return (
    <>
      {note !== '' && <ListRow icon="key" onPress={edit} subtitle="Access" title={note} />}
      {note === '' && canEdit && <ListRow icon="key" onPress={edit} title="Add an access note" />}
      {!!lineNote && <ListRow icon="key" subtitle="Access to the line" title={lineNote} />}
      {isEditing && (
        <AccessNoteSheet assetId={assetId} assetType={assetType} note={note} onClose={() => setIsEditing(false)} />
      )}
    </>
  )
}
