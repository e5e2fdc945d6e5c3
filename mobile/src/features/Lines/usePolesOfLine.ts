import { useDerived } from '@modules/workspace/useRecords'
import { polesOfLine } from '@pli/domain/assets/poleRules'
import type { Pole } from '@pli/domain/assets/records'
import { useCallback } from 'react'

export function usePolesOfLine(lineId: string): Pole[] {
  return useDerived(useCallback(records => polesOfLine(records, lineId), [lineId]))
}
