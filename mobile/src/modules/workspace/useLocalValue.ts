import { useState, useSyncExternalStore } from 'react'

import { useWorkspace } from './useWorkspace'

type Next<T> = T | undefined | ((current: T) => T | undefined)

/**
 * State that survives a kill, for this user and company. Setting undefined removes it. The setter's promise rejects
 * if the value could not be stored.
 */
export function useLocalValue<T>(key: string, initial: T): [T, (next: Next<T>) => Promise<void>] {
  const { local } = useWorkspace()
  const [fallback] = useState(initial)
  const stored = useSyncExternalStore(local.subscribe, () => local.get<T>(key))

  function set(next: Next<T>): Promise<void> {
    return local.set(key, next instanceof Function ? next(local.get<T>(key) ?? fallback) : next)
  }

  return [stored ?? fallback, set]
}
