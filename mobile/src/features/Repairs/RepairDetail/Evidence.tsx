import { Button } from '@components/Button'
import { Text } from '@components/Text'
import { colors, sizes, space } from '@constants/theme'
import { PhotoProblem } from '@modules/attachments/capture/PhotoProblem'
import { usePhotoCapture } from '@modules/attachments/capture/usePhotoCapture'
import { PhotoThumbnail } from '@modules/attachments/photos/PhotoThumbnail'
import { PhotoViewer } from '@modules/attachments/photos/PhotoViewer'
import { UploadRetry } from '@modules/attachments/photos/UploadRetry'
import { useRecord } from '@modules/workspace/useRecords'
import { useCan, useMe, useWorkspace } from '@modules/workspace/useWorkspace'
import { moveOn } from '@pli/domain/repairs/moves'
import type { Repair } from '@pli/domain/repairs/records'
import { isClosed } from '@pli/domain/repairs/status'
import { formatMoment } from '@utils/formatTime'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Doubts } from './Doubts'

type SideProps = { blank: string; note: string | null; now: number; photoIds: string[]; title: string }

function Side({ blank, note, now, photoIds, title }: SideProps) {
  const [openId, setOpenId] = useState<string>()
  const takenAt = useRecord('photos', photoIds[0])?.takenAt
  const [first, ...others] = photoIds.map((id, index) => (
    <PhotoThumbnail
      isLarge={index === 0}
      key={id}
      label={`${title} photo ${index + 1}`}
      onPress={() => setOpenId(id)}
      photoId={id}
      style={index === 0 ? styles.large : undefined}
    />
  ))

  return (
    <View style={styles.side}>
      <Text variant="captionStrong">{title}</Text>
      {photoIds.length === 0 && (
        <View style={[styles.large, styles.blank]}>
          <Text color="muted" variant="caption">
            {blank}
          </Text>
        </View>
      )}
      {/* Outside the row, where Yoga would stretch it to its line and lose the aspect ratio. */}
      {first}
      {others.length > 0 && <View style={styles.photos}>{others}</View>}
      {!!note && <Text selectable>{note}</Text>}
      {!!takenAt && <Text color="muted" variant="caption">{`Taken ${formatMoment(takenAt, now)}`}</Text>}
      {openId && photoIds.includes(openId) && (
        <PhotoViewer onClose={() => setOpenId(undefined)} photoIds={photoIds} startId={openId} title={title} />
      )}
    </View>
  )
}

type EvidenceProps = { now: number; repair: Repair }

/** Found and repaired, side by side. The assignee can add a photo from starting until it is closed. */
export function Evidence({ now, repair }: EvidenceProps) {
  const { issue } = useWorkspace()
  const me = useMe()
  const isCoordinator = useCan('coordinateRepairs')
  const isUnderWay = repair.status !== 'assigned' && !isClosed(repair)
  const canAdd = useCan('workOnRepairs') && repair.assigneeId === me.id && isUnderWay
  const move = moveOn(repair)
  // The job may be reassigned while the camera is open, and the photo belongs to the turn that it was taken in.
  const [ownTurnId, setOwnTurnId] = useState(repair.turnId)
  if (canAdd && ownTurnId !== repair.turnId) setOwnTurnId(repair.turnId)
  const camera = usePhotoCapture({
    held: [],
    onAdd: photos => issue('addRepairPhotos', { ...move, photos, turnId: ownTurnId }),
    slot: `repair:${repair.id}`
  })

  return (
    <>
      <View style={styles.sides}>
        <Side blank="No photo" note={repair.note} now={now} photoIds={repair.photoIds} title="Found" />
        <Side
          blank={repair.doneAt !== null ? 'No photo' : isClosed(repair) ? 'Not repaired' : 'Not done yet'}
          note={repair.doneNote}
          now={now}
          photoIds={repair.donePhotoIds}
          title="Repaired"
        />
      </View>
      {isCoordinator && repair.doneAt !== null && <Doubts repair={repair} />}
      <UploadRetry photoIds={[...repair.photoIds, ...repair.donePhotoIds]} />
      {canAdd && (
        <Button
          icon="camera"
          isBusy={camera.isBusy}
          label="Add a photo"
          onPress={camera.takePhoto}
          variant="secondary"
        />
      )}
      <PhotoProblem problem={camera.problem} />
    </>
  )
}

const styles = StyleSheet.create({
  blank: {
    alignItems: 'center',
    backgroundColor: colors.field,
    borderColor: colors.hairline,
    borderWidth: sizes.hairline,
    justifyContent: 'center'
  },
  large: { aspectRatio: 4 / 3, width: '100%' },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  side: { flex: 1, gap: space.xs },
  sides: { flexDirection: 'row', gap: space.md }
})
