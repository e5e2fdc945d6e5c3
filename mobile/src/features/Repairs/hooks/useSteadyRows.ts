import { useMe, useWorkspace } from '@modules/workspace/useWorkspace'
import type { Point } from '@pli/domain/location/geo'
import type { Repair } from '@pli/domain/repairs/records'
import { useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'

import { holdRows, isUnconfirmed, stageOf } from '../query/steadyRows'
import { nextActionOf } from '../utils/nextAction'
import { flagOf } from '../utils/wording'

export type SteadyRows = ReturnType<typeof useSteadyRows>

/** Tells whether a repair stands as this device left it, even if the server confirmed that before the next render. */
function useIsOwnChange(): (repair: Repair) => boolean {
  const { records } = useWorkspace()
  const [stages, setStages] = useState<ReadonlyMap<string, string>>(new Map())

  useEffect(
    () =>
      records.subscribe(changes => {
        const ids = changes.get('repairs')
        if (!ids || ids === 'all') return
        const own = [...ids].flatMap(id => records.get('repairs', id) ?? []).filter(isUnconfirmed)
        if (own.length > 0)
          setStages(before => new Map([...before, ...own.map(each => [each.id, stageOf(each)] as const)]))
      }),
    [records]
  )

  return repair => isUnconfirmed(repair) || stages.get(repair.id) === stageOf(repair)
}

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

  // A row's height depends on whether it has a flag and a button.
  const takesSameRoom = (a: Repair, b: Repair) =>
    a === b || (a.id === b.id && !flagOf(a) === !flagOf(b) && !nextActionOf(a, me) === !nextActionOf(b, me))
  const isBehind = held.rows.length !== answer.length || held.rows.some((row, at) => !takesSameRoom(row, answer[at]!))

  return { catchUp: () => setStored(fresh), hasMoved: held.position !== position, isBehind, rows: held.rows }
}
