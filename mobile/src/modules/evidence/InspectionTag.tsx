import { useDerived } from '@modules/workspace/useRecords'
import { ratingOf } from '@pli/domain/inspections/condition'
import type { Inspection } from '@pli/domain/inspections/records'
import type { Records } from '@pli/domain/sync/records'
import { useCallback } from 'react'

import { SeverityTag } from './SeverityTag'

type InspectionTagProps = { inspection: Inspection }

export function InspectionTag({ inspection }: InspectionTagProps) {
  return (
    <SeverityTag rating={useDerived(useCallback((records: Records) => ratingOf(records, inspection), [inspection]))} />
  )
}
