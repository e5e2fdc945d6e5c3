import { remoteDocument, remotePhoto, type RemoteFile } from '@modules/attachments/downloads/downloads'
import type { Point } from '@pli/domain/location/geo'
import type { Member } from '@pli/domain/members/records'
import { duplicatesOf } from '@pli/domain/repairs/duplicates'
import type { Repair } from '@pli/domain/repairs/records'
import { linesOf } from '@pli/domain/repairs/reports/facts'
import { isInField, takesRepairs } from '@pli/domain/repairs/status'
import { isLive } from '@pli/domain/sync/fields'
import type { Records } from '@pli/domain/sync/records'

import { placeOf } from '../query/places'
import { byPriority } from '../query/sorting'

/** A photo's record has no size. These are usual for what the app takes. */
const USUAL_BYTES = { full: 900_000, thumbnail: 20_000 }

export type NeededFile = RemoteFile & { bytes: number }

export type Needs = {
  /** The most urgent job's first. */
  files: NeededFile[]
  jobCount: number
  /** Files that are still on someone else's device. */
  notUploaded: number
  places: Point[]
}

/** All that a job's screen shows, which includes its duplicates' photos. */
export function photoIdsOf(records: Records, job: Repair): string[] {
  return [job, ...duplicatesOf(records, job)].flatMap(each => [...each.photoIds, ...each.donePhotoIds])
}

function jobsOf(records: Records, me: Member): Repair[] {
  const crew = me.crew ? records.where('members', 'crew', me.crew) : [me]
  const assigned = crew.flatMap(member => records.where('repairs', 'assigneeId', member.id))
  const forCrew = me.crew ? records.where('repairs', 'crew', me.crew).filter(repair => repair.isCrewJob) : []

  return [...new Set([...assigned, ...forCrew])].filter(isInField).sort(byPriority)
}

/** What a member's own and their crew's jobs need on the device. */
export function listNeeds(records: Records, me: Member): Needs {
  const jobs = takesRepairs(me) ? jobsOf(records, me) : []
  const photos = [...new Set(jobs.flatMap(job => photoIdsOf(records, job)))].flatMap(
    id => records.get('photos', id) ?? []
  )
  const lineIds = new Set(jobs.flatMap(job => linesOf(records, job).map(line => line.id)))
  const documents = [...lineIds].flatMap(id => records.where('documents', 'lineId', id)).filter(isLive)
  const photoFiles = photos
    .filter(photo => photo.isUploaded)
    .flatMap(({ id }) =>
      (['thumbnail', 'full'] as const).map(size => ({ ...remotePhoto(id, size), bytes: USUAL_BYTES[size] }))
    )
  const documentFiles = documents
    .filter(document => document.isUploaded)
    .map(document => ({ ...remoteDocument(document), bytes: document.sizeBytes }))
  const awaited = [...photos, ...documents].filter(
    file => !file.isUploaded && !file.fileFailure && file.uploadedBy !== me.id
  )

  return {
    files: [...photoFiles, ...documentFiles],
    jobCount: jobs.length,
    notUploaded: awaited.length,
    places: jobs.flatMap(job => placeOf(records, job, null) ?? [])
  }
}
