import type { LiveRecords } from '@database/liveRecords'
import { useDerived } from '@hooks/useRecords'
import { polesOfLine } from '@pli/domain/assets'
import type { Pole } from '@pli/domain/records'
import { useCallback } from 'react'

export function usePolesOfLine(lineId: string): Pole[] {
  return useDerived(
    ['poles'],
    useCallback((records: LiveRecords) => polesOfLine(records, lineId), [lineId])
  )
}
