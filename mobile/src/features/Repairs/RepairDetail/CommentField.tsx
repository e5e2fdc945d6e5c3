import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { showToast } from '@components/Overlays/overlays'
import { TextField } from '@components/TextField'
import { useAction } from '@hooks/useAction'
import { COMMENT_PREFIX } from '@modules/evidence/repairDrafts'
import { useLocalValue } from '@modules/workspace/useLocalValue'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { messageOf } from '@utils/messageOf'

type CommentFieldProps = { repairId: string }

/** What is typed is kept until it is posted, also when another repair is opened meanwhile. */
export function CommentField({ repairId }: CommentFieldProps) {
  const { issue } = useWorkspace()
  const [note, setNote] = useLocalValue(COMMENT_PREFIX + repairId, '')
  const post = useAction(
    async () => {
      await issue('commentOnRepair', { note, repairId })
      await setNote(undefined)
    },
    { isInline: true }
  )

  return (
    <Block>
      <TextField
        error={post.error}
        label="Add a comment"
        multiline
        onChangeText={text => void setNote(text || undefined).catch(error => showToast(messageOf(error), 'danger'))}
        value={note}
      />
      {note.trim() !== '' && <Button icon="send" label="Post comment" onPress={post.run} variant="secondary" />}
    </Block>
  )
}
