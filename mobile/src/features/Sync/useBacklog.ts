import type { OutboxEntry } from '@database/outbox'
import type { UnsentFile } from '@database/uploads'
import type { Workspace } from '@database/workspace'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { useEffect, useState } from 'react'

import { describeCommand } from './describeCommand'

export type BacklogItem = { entry: OutboxEntry; file?: UnsentFile; isHeld?: boolean; key: string; title: string }

/** What needs the user comes first. */
function listBacklog({ heldBy, outbox, records, uploads }: Workspace): BacklogItem[] {
  const change = (entry: OutboxEntry) => ({
    entry,
    key: entry.command.id,
    title: describeCommand(entry.command, records)
  })
  const files = uploads.unsent().map(file => ({ ...change(file.entry), file, key: `file/${file.id}` }))
  const waiting = outbox.waiting()
  const held = heldBy(waiting.filter(entry => entry.isUnsupported))

  return [
    ...outbox.parked().map(change),
    ...files.filter(item => item.file.hasFailed),
    ...waiting.map(entry => ({ ...change(entry), isHeld: held.has(entry.command.id) })),
    ...files.filter(item => !item.file.hasFailed)
  ]
}

export function useBacklog(): BacklogItem[] {
  const workspace = useWorkspace()
  const [items, setItems] = useState(() => listBacklog(workspace))
  useEffect(() => {
    const update = () => setItems(listBacklog(workspace))
    update()

    return workspace.watchDelivery(update)
  }, [workspace])

  return items
}
