import type { Needs } from './listNeeds'
import type { Kit } from './missing'
import type { MapCover } from './useReadiness'

const MAP_NOTES = { none: 'no road map on the server', partial: 'some are off the server’s map', whole: null }

function count(number: number, noun: string): string | false {
  return number > 0 && `${number} ${noun}${number === 1 ? '' : 's'}`
}

export function describeReadiness({ jobCount, notUploaded }: Needs, { areas, files }: Kit, map: MapCover) {
  const photos = new Set(files.filter(file => file.kind === 'photos').map(file => file.name.split('.')[0])).size
  const documents = files.filter(file => file.kind === 'documents').length
  const lacks = [count(photos, 'photo'), count(documents, 'document'), (areas.length > 0 || map === 'unknown') && 'map']
  const toFetch = lacks.filter(Boolean).join(', ')
  if (toFetch) return { detail: toFetch, state: 'lacking' } as const
  if (notUploaded > 0) return { detail: `${count(notUploaded, 'file')} not yet uploaded`, state: 'waiting' } as const
  const note = map !== 'unknown' && MAP_NOTES[map]

  return { detail: [count(jobCount, 'job'), note].filter(Boolean).join(', '), state: 'ready' } as const
}
