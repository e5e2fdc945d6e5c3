import { useMe, useWorkspace } from '@modules/workspace/useWorkspace'
import type { Point } from '@pli/domain/location/geo'
import type { Repair } from '@pli/domain/repairs/records'
import { useIsFocused } from 'expo-router'
import { useState } from 'react'

import { holdRows, wouldShift } from '../query/steadyRows'
import { nextActionOf } from '../utils/nextAction'
import { flagOf } from '../utils/wording'
import { useIsOwnChange } from './useIsOwnChange'

export type SteadyRows = ReturnType<typeof useSteadyRows>

/** Holds the rows still while they are on screen, until `key` changes or `catchUp` is called. */
export function useSteadyRows(answer: readonly Repair[], key: string, position: Point | null) {
  const { records } = useWorkspace()
  const me = useMe()
  const isOwn = useIsOwnChange()
  const isFocused = useIsFocused()
  const fresh = { answer, key, position, rows: answer }
  const [stored, setStored] = useState(fresh)
  let held = stored
  if (held.key !== key || held.answer !== answer || (!isFocused && held.rows !== answer)) {
    const rows = held.key === key && isFocused ? holdRows(records, held.rows, answer, isOwn) : answer
    held = rows === answer ? fresh : { ...held, answer, rows }
    setStored(held)
  }

  const isBehind = wouldShift(
    held.rows,
    answer,
    (a, b) => !flagOf(a) === !flagOf(b) && !nextActionOf(a, me) === !nextActionOf(b, me)
  )

  return { catchUp: () => setStored(fresh), hasMoved: held.position !== position, isBehind, rows: held.rows }
}
