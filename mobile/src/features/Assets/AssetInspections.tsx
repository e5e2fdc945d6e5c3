import { Button } from '@components/Button'
import { Section } from '@components/Section'
import { InspectionRow } from '@modules/evidence/InspectionRow'
import { useIsLoaded, useRecordsWhere } from '@modules/workspace/useRecords'
import { useState } from 'react'

const PAGE = 20

type AssetInspectionsProps = { assetId: string }

export function AssetInspections({ assetId }: AssetInspectionsProps) {
  const inspections = [...useRecordsWhere('inspections', 'assetId', assetId)].sort(
    (a, b) => b.completedAt - a.completedAt
  )
  const isLoaded = useIsLoaded('inspections')
  const [shown, setShown] = useState(1)

  return (
    <Section
      action={
        inspections.length > shown && (
          <Button label="Show earlier" onPress={() => setShown(shown + PAGE)} variant="quiet" />
        )
      }
      empty={inspections.length === 0 && (isLoaded ? 'Not inspected yet' : 'Still arriving')}
      title="Inspections"
    >
      {inspections.slice(0, shown).map((inspection, index) => (
        <InspectionRow
          inspection={inspection}
          key={inspection.id}
          title={index === 0 ? 'Last inspection' : 'Earlier inspection'}
        />
      ))}
    </Section>
  )
}
