import type { Workspace } from '@database/workspace'
import { isOnScreen } from '@device/onScreen'
import { cancelNotification, showNotification } from '@modules/notifications/notifications'
import type { LocalNotification } from '@modules/notifications/types'
import { useSyncStatus } from '@modules/workspace/syncStatus'
import { useWorkspaceState } from '@modules/workspace/workspaceState'
import { assetLabel } from '@pli/domain/assets/assetRef'
import { ITEM_LABELS } from '@pli/domain/inspections/checklists'
import type { Repair } from '@pli/domain/repairs/records'
import { dispatchOf, isJobOf, takesRepairs } from '@pli/domain/repairs/status'
import pLimit from 'p-limit'

/** The turns that waited for this user at the last sync, and those that the notification names. */
const KNOWN_KEY = 'knownJobs:1'
const NOTIFICATION_ID = 'jobs'
const MOST_NAMED = 3

type Known = { announced: string[]; turns: string[] }

const inTurn = pLimit(1)

function turnOf(job: Repair): string {
  return `${job.id} ${job.turnId}`
}

function describe(job: Repair): string {
  const place = job.assetType === 'pole' ? `${assetLabel(job)}, ${job.lineName}` : assetLabel(job)

  return `${place}: ${ITEM_LABELS[job.item]}`
}

function wordsFor(jobs: Repair[], userId: string): Pick<LocalNotification, 'body' | 'link' | 'title'> {
  const first = jobs[0]!
  const body = jobs.slice(0, MOST_NAMED).map(describe).join('\n')
  if (jobs.length === 1) {
    const title = first.severity === 'critical' ? 'New critical job' : 'New job'

    return { body, link: `/repair/${first.id}`, title: first.sentBackReason ? 'Job sent back' : title }
  }
  const queue = jobs.every(job => job.assigneeId === userId) ? 'mine' : 'crew'

  return { body, link: `/repairs?queue=${queue}`, title: `${jobs.length} new jobs` }
}

async function announce({ local, owner, records }: Workspace): Promise<void> {
  const me = records.get('members', owner.userId)
  if (!me || !takesRepairs(me)) return
  const forCrew = me.crew ? records.where('repairs', 'crew', me.crew) : []
  const waiting = [...new Set([...records.where('repairs', 'assigneeId', me.id), ...forCrew])].filter(
    job => dispatchOf(job) && isJobOf(job, me)
  )
  const turns = waiting.map(turnOf)
  const stored = local.get<Known>(KNOWN_KEY)
  // What the first sync finds is not news.
  const known = stored ?? { announced: [], turns }
  const [before, named] = [new Set(known.turns), new Set(known.announced)]
  const isNew = (job: Repair) => !before.has(turnOf(job))
  const untold = isOnScreen() ? [] : waiting.filter(job => isNew(job) || named.has(turnOf(job)))
  if (untold.some(isNew)) await showNotification({ ...wordsFor(untold, me.id), channel: 'jobs', id: NOTIFICATION_ID })
  else if (named.size > 0 && untold.length === 0) await cancelNotification(NOTIFICATION_ID)
  const next: Known = { announced: untold.map(turnOf), turns }
  if (JSON.stringify(next) !== JSON.stringify(stored)) await local.set(KNOWN_KEY, next)
}

/** Tells of the jobs that came while the app was off screen, in one notification. What fails is tried at the next sync. */
export async function announceJobs(): Promise<void> {
  await inTurn(async () => {
    const { workspace } = useWorkspaceState.getState()
    if (workspace?.records.isLoaded('repairs')) await announce(workspace)
  }).catch(() => undefined)
}

export function announceJobsAfterSync(): void {
  useSyncStatus.subscribe((status, before) => {
    if (before.isSyncing && !status.isSyncing) void announceJobs()
  })
}
