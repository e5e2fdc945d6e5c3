import { useMe, useWorkspace } from '@modules/workspace/useWorkspace'
import type { Point } from '@pli/domain/location/geo'
import type { Repair } from '@pli/domain/repairs/records'
import { useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'

import { holdRows, isUnconfirmed, stageOf } from '../query/steadyRows'
import { buttonsOf } from '../RepairRow/rowActions'

/** In place of the key of the rows on screen, either makes the next render take the answer of that moment. */
const [ASKED, UNASKED] = ['asked', 'unasked']

/** After rows have moved unasked, a finger that was already on its way would land on the wrong one. */
const SETTLING_MS = 600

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
export function useSteadyRows(answer: readonly Repair[], key: string, position: Point | null, now: number) {
  const { records } = useWorkspace()
  const me = useMe()
  const isOwn = useIsOwnChange()
  const isFocused = useIsFocused()
  const fresh = { answer, isSettling: false, key, placed: answer, position, rows: answer }
  const [stored, setStored] = useState(fresh)
  let held = stored
  if (held.key !== key || held.answer !== answer || (!isFocused && held.rows !== answer)) {
    const rows = held.key === key && isFocused ? holdRows(records, held.rows, answer, isOwn) : answer
    const isSettling = held.key === UNASKED && held.rows.some((row, at) => row.id !== answer[at]?.id)
    held = rows === answer ? { ...fresh, isSettling } : { ...held, answer, rows }
    setStored(held)
  }

  useEffect(() => {
    if (!held.isSettling) return undefined
    const timer = setTimeout(() => setStored(before => ({ ...before, isSettling: false })), SETTLING_MS)

    return () => clearTimeout(timer)
  }, [held.isSettling])

  const takesSameRoom = (a: Repair, b: Repair) =>
    a === b || (a.id === b.id && buttonsOf(a, me, now) === buttonsOf(b, me, now))
  const isBehind = held.rows.length !== answer.length || held.rows.some((row, at) => !takesSameRoom(row, answer[at]!))
  // New rows join at the end, where a critical one would go unnoticed.
  const placed = new Set(isBehind ? held.placed.map(repair => repair.id) : [])
  const arrived = isBehind ? answer.filter(repair => !placed.has(repair.id)) : []

  return {
    catchUp: () => setStored(before => ({ ...before, key: ASKED })),
    catchUpUnasked: () => setStored(before => ({ ...before, key: UNASKED })),
    hasMoved: held.position !== position,
    isBehind,
    isSettling: held.isSettling,
    newCritical: arrived.filter(repair => repair.severity === 'critical').length,
    rows: held.rows
  }
}
