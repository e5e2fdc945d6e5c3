import type { Workspace } from '@database/workspace'
import { isOnScreen } from '@device/onScreen'
import { CAN_NOTIFY } from '@modules/notifications/systemNotifications'
import { useWorkspaceState } from '@modules/workspace/workspaceState'
import { groupPlaces, type PlaceKind } from '@pli/domain/location/alerts'
import { HOUR } from '@pli/domain/time'
import { AppState } from 'react-native'
import { create } from 'zustand'

import { isAidOn, useTracking } from '../tracking/tracking'
import { clearStoredPlaces, readStoredPlaces, storePlaces } from '../tracking/trackingStorage'
import { readHazards, readOwnWork, type WatchedPlace } from './readPlaces'

// The places to announce are worked out from the records while those are open, and stored. A launch for the task alone
// reads that copy, so it can warn at once, with a locked keychain, whatever the size of the company.

/** The number is the format's version. A copy in another format reads as empty until the records are next opened. */
const [HAZARDS_KEY, OWN_WORK_KEY] = ['hazards/1', 'own-work/1']
const NONE: WatchedPlace[] = []

type Places = Record<PlaceKind, WatchedPlace[]>

/** Null until they are first needed. */
export const useWatchedPlaces = create<Places | null>(() => null)

let source: { hazards: () => WatchedPlace[]; workspace: Workspace } | undefined
/** Zero once the records have changed. */
let workedOutAt = 0
let storedOwnWork: string | undefined

function readCopy(key: string): WatchedPlace[] {
  try {
    return JSON.parse(readStoredPlaces(key) ?? '[]')
  } catch {
    return []
  }
}

function workOut(): void {
  if (!source || !useTracking.getState().consent || Math.abs(Date.now() - workedOutAt) < HOUR) return
  const [hazard, ownWork] = [source.hazards(), readOwnWork(source.workspace)]
  const ownWorkText = JSON.stringify(ownWork)
  const areHazardsNew = hazard !== useWatchedPlaces.getState()?.hazard
  workedOutAt = Date.now()
  if (!areHazardsNew && ownWorkText === storedOwnWork) return
  useWatchedPlaces.setState({ ...groupPlaces(ownWork), hazard }, true)
  try {
    const hazardsText = areHazardsNew && JSON.stringify(hazard)
    if (hazardsText && hazardsText !== readStoredPlaces(HAZARDS_KEY)) storePlaces(HAZARDS_KEY, hazardsText)
    if (ownWorkText !== storedOwnWork) storePlaces(OWN_WORK_KEY, ownWorkText)
    storedOwnWork = ownWorkText
  } catch {
    // The disk is full, which the task reports when it stores its pings. This process still has the places.
  }
}

/** The places of the aids that are on. */
export function watchedPlaces(): Places {
  workOut()
  const places = useWatchedPlaces.getState() ?? {
    ...groupPlaces(readCopy(OWN_WORK_KEY)),
    hazard: readCopy(HAZARDS_KEY)
  }
  if (!useWatchedPlaces.getState()) useWatchedPlaces.setState(places, true)

  return {
    hazard: isAidOn('hazard') ? places.hazard : NONE,
    job: isAidOn('arrival') ? places.job : NONE,
    skipped: isAidOn('leftBehind') ? places.skipped : NONE,
    unfinished: isAidOn('leftBehind') ? places.unfinished : NONE
  }
}

export function forgetPlaces(): void {
  workedOutAt = 0
  storedOwnWork = undefined
  useWatchedPlaces.setState(null, true)
  clearStoredPlaces()
}

/** On screen the work waits for the next fix or the pocket, so that it never slows a save. */
function onChange(): void {
  workedOutAt = 0
  if (!isOnScreen() || useTracking.getState().journey.alerts.arrival) workOut()
}

export function followRecords(): void {
  if (!CAN_NOTIFY) return
  let releases: (() => void)[] = []

  useWorkspaceState.subscribe(({ phase, workspace: open }) => {
    const workspace = phase === 'ready' ? open : null
    if (workspace === (source?.workspace ?? null)) return
    for (const release of releases) release()
    source = workspace
      ? { hazards: workspace.records.derive(records => readHazards(records, workspace.owner.userId)), workspace }
      : undefined
    releases = workspace ? [workspace.records.subscribe(onChange), workspace.local.subscribe(onChange)] : []
    workedOutAt = 0
  })
  AppState.addEventListener('change', state => state === 'background' && workOut())
}
