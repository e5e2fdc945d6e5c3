import type { Workspace } from '@database/workspace'
import { useSyncStatus } from '@modules/workspace/syncStatus'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { useEffect, useState } from 'react'

import { openDownloadFolder } from './downloadFolder'
import { createDownloads, type Downloads, type RemoteFile } from './downloads'

type DownloadState = { error: Error | null; progress: number | null; uri: string | null }

const WAITING: DownloadState = { error: null, progress: null, uri: null }
const opened = new WeakMap<Workspace, Downloads>()

function downloadsOf(workspace: Workspace): Downloads {
  const { name, records } = workspace
  if (!opened.has(workspace))
    opened.set(
      workspace,
      createDownloads(shelf => openDownloadFolder(name, shelf), records)
    )

  return opened.get(workspace)!
}

export function useDownloads(): Downloads {
  return downloadsOf(useWorkspace())
}

/** A server file from the cache, or else fetched into it. It tries again by itself when the signal returns. */
export function useDownload(file: RemoteFile | null): DownloadState & { retry: () => void } {
  const downloads = useDownloads()
  const isOffline = useSyncStatus(status => status.isOffline)
  const [attempt, setAttempt] = useState(0)
  const [state, setState] = useState<DownloadState & { path?: string }>(WAITING)
  const { name, path, shelf } = file ?? {}

  useEffect(() => {
    if (!name || !path || !shelf) return undefined
    let isWanted = true
    const show = (change: Partial<DownloadState>) => isWanted && setState({ ...WAITING, ...change, path })
    downloads
      .obtain({ name, path, shelf }, progress => show({ progress }))
      .then(
        uri => show({ uri }),
        (error: Error) => show({ error })
      )

    return () => {
      isWanted = false
    }
  }, [attempt, downloads, isOffline, name, path, shelf])

  function retry(): void {
    setState(WAITING)
    setAttempt(count => count + 1)
  }

  // A recycled row must not show the file of the row that it was.
  const { error, progress, uri } = state.path === path ? state : WAITING

  return { error, progress, retry, uri }
}
