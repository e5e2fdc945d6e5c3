import { useRecord } from '@modules/workspace/useRecords'
import { isLive } from '@pli/domain/sync/fields'

import { SubstationRow } from '../SubstationRow'

type EndRowProps = { end: 'End' | 'Start'; substationId: string | null }

/** The substation before the first pole or after the last, if the line has one. */
export function EndRow({ end, substationId }: EndRowProps) {
  const substation = useRecord('substations', substationId)

  return substation && isLive(substation) && <SubstationRow substation={substation} subtitle={`${end} of the line`} />
}
