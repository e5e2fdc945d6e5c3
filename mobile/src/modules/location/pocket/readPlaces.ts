import type { LiveRecords } from '@database/liveRecords'
import type { Workspace } from '@database/workspace'
import { foundPlaceOf } from '@modules/assets/places'
import { listDrafts } from '@modules/evidence/drafts'
import type { LocalNotification } from '@modules/notifications/types'
import { assetLabel, poleRef } from '@pli/domain/assets/assetRef'
import { polesOfLine } from '@pli/domain/assets/poleRules'
import type { AssetRef, Pole } from '@pli/domain/assets/records'
import { ITEM_LABELS } from '@pli/domain/inspections/checklists'
import { RATING_LABELS } from '@pli/domain/inspections/ratings'
import type { Place } from '@pli/domain/location/alerts'
import type { Point } from '@pli/domain/location/geo'
import { holdsOf } from '@pli/domain/repairs/holds'
import { HOLD_LABELS, type Repair } from '@pli/domain/repairs/records'
import { isClosed, isInField, isJobOf, isWithdrawn } from '@pli/domain/repairs/status'
import { HOUR } from '@pli/domain/time'
import dayjs from 'dayjs'

/** A place with all that its notice says, so that the task can announce it without the company's records. */
export type WatchedPlace = Place & { detail: string; link: LocalNotification['link']; name: string }

/** More poles than this between two inspections are another patrol, or a spot check. */
const MOST_SKIPPED = 4
/** "Today" reaches back this far on a night shift. */
const SHIFT_MS = 12 * HOUR

/** Work on a whole line has a place only if it is known where it was found. */
function pointOf(work: AssetRef | Repair): Point | undefined {
  const { assetLat: lat, assetLon: lon } = work
  if (work.assetType === 'line') return foundPlaceOf(work)

  return lat === null || lon === null ? undefined : { lat, lon }
}

function watch(asset: AssetRef | Repair, details: Omit<WatchedPlace, 'lat' | 'lon' | 'name'>): WatchedPlace[] {
  const point = pointOf(asset)
  const name =
    asset.assetType === 'pole' && asset.lineName ? `${assetLabel(asset)}, ${asset.lineName}` : asset.assetName

  return point ? [{ ...details, ...point, name }] : []
}

function describeDefect({ item, severity }: Repair): string {
  return `${RATING_LABELS[severity]}: ${ITEM_LABELS[item]}`
}

/** Every major or critical hazard has a repair. One that was merged into another repair is still open. */
function isDanger(records: LiveRecords, repair: Repair): boolean {
  if (!isClosed(repair)) return repair.sourceType === 'hazard' || repair.severity === 'critical'

  return isWithdrawn(repair) && records.get('hazards', repair.sourceId)?.status === 'open'
}

export function readHazards(records: LiveRecords, userId: string): WatchedPlace[] {
  return records
    .all('repairs')
    .filter(repair => isDanger(records, repair))
    .flatMap(repair =>
      watch(repair, {
        detail: describeDefect(repair),
        // One that is regraded is announced again.
        id: `${repair.severity} ${repair.id}`,
        isOwn: repair.reporterId === userId,
        kind: 'hazard',
        link: `/repair/${repair.id}`
      })
    )
}

function describeJob(records: LiveRecords, repair: Repair): string {
  const asset = records.get(repair.assetType === 'substation' ? 'substations' : 'poles', repair.assetId)
  const notes = [asset?.accessNote, records.get('lines', repair.lineId ?? '')?.accessNote].filter(Boolean)

  return [
    ...holdsOf(repair).map(({ note, reason }) => `On hold: ${HOLD_LABELS[reason]}.${note ? ` ${note}` : ''}`),
    describeDefect(repair),
    ...notes.map(note => `Access: ${note}`)
  ].join('\n')
}

function readJobs({ owner, records }: Workspace): WatchedPlace[] {
  const me = records.get('members', owner.userId)
  const ofCrew = me?.crew ? records.where('repairs', 'crew', me.crew) : []
  const repairs = new Set([...records.where('repairs', 'assigneeId', owner.userId), ...ofCrew])

  return [...repairs].filter(isInField).flatMap(repair => {
    const link = `/repair/${repair.id}` as const
    const job = watch(repair, { detail: describeJob(records, repair), id: `job ${repair.id}`, kind: 'job', link })
    if (repair.status !== 'in_progress' || !me || !isJobOf(repair, me)) return job
    const detail = 'The job is still in progress'

    return [...job, ...watch(repair, { detail, id: `started ${repair.id}`, kind: 'unfinished', link })]
  })
}

function readDrafts(workspace: Workspace): WatchedPlace[] {
  return listDrafts(workspace).flatMap(draft => {
    const asset = 'asset' in draft ? draft.asset : draft.assets.length === 1 && draft.assets[0]
    if (!asset) return []
    const { assetId, assetType } = asset
    const form =
      'asset' in draft
        ? ({ detail: 'The inspection is not saved', link: `/inspect/${assetType}/${assetId}` } as const)
        : ({
            detail: 'The hazard is not saved',
            link: `/hazard/new?assetType=${assetType}&assetIds=${assetId}`
          } as const)

    return watch(asset, { ...form, id: `draft ${draft.id}`, kind: 'unfinished' })
  })
}

/** The poles between two that the user inspected today, which nobody has inspected today. */
function readSkippedPoles({ now, owner, records }: Workspace): WatchedPlace[] {
  const since = Math.min(dayjs(now()).startOf('day').valueOf(), now() - SHIFT_MS)
  const own = records.where('inspections', 'inspectorId', owner.userId).filter(each => each.completedAt >= since)
  const ownIds = new Set(own.map(each => each.assetId))
  const isLeftOut = (pole: Pole) =>
    records.where('inspections', 'assetId', pole.id).every(each => each.completedAt < since)

  return [...new Set(own.flatMap(each => each.lineId ?? []))].flatMap(lineId => {
    const poles = polesOfLine(records, lineId)
    const stops = poles.flatMap((pole, index) => (ownIds.has(pole.id) ? index : []))

    return stops
      .slice(1)
      .map((stop, index) => poles.slice(stops[index]! + 1, stop))
      .flatMap(between => (between.length <= MOST_SKIPPED ? between.filter(isLeftOut) : []))
      .flatMap(pole =>
        watch(poleRef(pole, records.get('lines', lineId)?.name ?? null), {
          detail: 'It lies between two that you inspected today',
          id: `skipped ${pole.id}`,
          kind: 'skipped',
          link: `/inspect/pole/${pole.id}`
        })
      )
  })
}

/** The few places that are this user's own business. */
export function readOwnWork(workspace: Workspace): WatchedPlace[] {
  return [...readJobs(workspace), ...readDrafts(workspace), ...readSkippedPoles(workspace)]
}
