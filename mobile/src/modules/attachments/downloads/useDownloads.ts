import { queryClient } from '@api/queryClient'
import type { Workspace } from '@database/workspace'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { useQuery } from '@tanstack/react-query'

import { openDownloadFolder } from './downloadFolder'
import { createDownloads, useDownloadProgress, type Downloads, type RemoteFile } from './downloads'

const opened = new WeakMap<Workspace, Downloads>()

function downloadsOf(workspace: Workspace): Downloads {
  const { name, records } = workspace
  const downloads = opened.get(workspace) ?? createDownloads(kind => openDownloadFolder(name, kind), records)
  opened.set(workspace, downloads)

  return downloads
}

export function useDownloads(): Downloads {
  return downloadsOf(useWorkspace())
}

/** A server file from this device, or else fetched onto it. It tries again by itself when the signal returns. */
export function useDownload(file: RemoteFile, isWanted: boolean) {
  const query = { ...useDownloads().queryOf(file), enabled: isWanted }
  const { data, error, refetch } = useQuery(query, queryClient)
  const progress = useDownloadProgress(fractions => fractions[file.path] ?? null)

  return { error, progress, retry: () => void refetch(), uri: error ? null : (data ?? null) }
}
