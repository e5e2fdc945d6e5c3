import { useRecord } from '@hooks/useRecords'
import { isLive } from '@pli/domain/records'

import { SubstationRow } from '../SubstationRow'

type EndRowProps = { end: 'End' | 'Start'; substationId: string | null }

/** The substation before the first pole or after the last, if the line has one. */
export function EndRow({ end, substationId }: EndRowProps) {
  const substation = useRecord('substations', substationId)

  return substation && isLive(substation) && <SubstationRow substation={substation} subtitle={`${end} of the line`} />
}
