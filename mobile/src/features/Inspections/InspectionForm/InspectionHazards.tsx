import { Button } from '@components/Button'
import { ListRow } from '@components/ListRow'
import { askToConfirm } from '@components/Overlays/overlays'
import { Section } from '@components/Section'
import { newId } from '@device/randomId'
import { freePhotos } from '@modules/attachments/capture/draftPhotos'
import { useActionAfterPhotos } from '@modules/attachments/capture/useActionAfterPhotos'
import type { InspectionContent } from '@modules/evidence/drafts'
import { HazardFields } from '@modules/evidence/HazardFields'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { LIMITS } from '@pli/domain/api/limits'

type Hazards = InspectionContent['hazards']

type InspectionHazardsProps = {
  hazards: Hazards
  onChange: (update: (current: Hazards) => Hazards) => Promise<void>
  showsErrors: boolean
}

export function InspectionHazards({ hazards, onChange, showsErrors }: InspectionHazardsProps) {
  const workspace = useWorkspace()
  const isFull = hazards.length >= LIMITS.hazardsPerInspection
  const { run: remove } = useActionAfterPhotos(async (key: string) => {
    const { description, photos } = hazards.find(each => each.key === key)!
    const hasContent = description !== '' || photos.length > 0
    if (
      hasContent &&
      !(await askToConfirm({ confirmLabel: 'Remove', isDestructive: true, title: 'Remove this hazard?' }))
    )
      return
    await onChange(current => current.filter(each => each.key !== key))
    await freePhotos(workspace, photos)
  })
  const add = () => void onChange(current => [...current, { description: '', key: newId(), photos: [] }])

  return (
    <>
      {hazards.map((hazard, index) => (
        <Section
          action={
            <Button
              accessibilityLabel={`Remove hazard ${index + 1}`}
              label="Remove"
              onPress={() => remove(hazard.key)}
              variant="quiet"
            />
          }
          key={hazard.key}
          title={`Hazard ${index + 1}`}
        >
          <HazardFields
            entry={hazard}
            onChange={changes =>
              onChange(current => current.map(each => (each.key === hazard.key ? { ...each, ...changes } : each)))
            }
            showsErrors={showsErrors}
            slot={`hazard/${hazard.key}`}
          />
        </Section>
      ))}
      <ListRow
        hasChevron={false}
        icon="warning"
        onPress={isFull ? undefined : add}
        title={isFull ? `The limit is ${LIMITS.hazardsPerInspection} hazards` : 'Add hazard'}
      />
    </>
  )
}
