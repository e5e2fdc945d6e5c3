import { createOverlay } from '@pli/domain/sync/overlay'

import { createLiveRecords } from '../liveRecords'

/** The app's live records over plain lists, with an empty outbox. `pull` changes them as a sync does. */
export function recordsInMemory(initial = {}) {
  const lists = { ...initial }
  const all = kind => [...(lists[kind] ?? [])]
  const confirmed = {
    all,
    get: (kind, id) => all(kind).find(record => record.id === id),
    isLoaded: () => true,
    where: (kind, field, value) => all(kind).filter(record => record[field] === value)
  }
  const { records, refresh } = createLiveRecords(confirmed, {
    replayAll: () => ({ overlay: createOverlay(confirmed) })
  })

  function pull(changes) {
    const changedIds = new Map()
    for (const [kind, changed] of Object.entries(changes)) {
      const ids = new Set(changed.map(record => record.id))
      lists[kind] = [...all(kind).filter(record => !ids.has(record.id)), ...changed]
      changedIds.set(kind, ids)
    }
    refresh(changedIds)
  }

  return { pull, records }
}
