import { photoSchema, type PhotoInput } from '@pli/domain/attachments/photos'
import { realPlace, type Point } from '@pli/domain/location/geo'
import { DAY, HOUR, MINUTE } from '@pli/domain/time'
import dayjs from 'dayjs'

/** Tags by their EXIF names, with coordinates as decimal degrees. */
export type ExifTags = Record<string, unknown>
export type PhotoOrigin = Omit<PhotoInput, 'id'>

const DATE_TIME = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/
const ZONE = /^[+-]\d\d:\d\d$/
const ZONE_STEP = 15 * MINUTE
const CLOCK_DRIFT = 3 * MINUTE

function textOf(tag: unknown): string {
  return typeof tag === 'string' ? tag.trim() : ''
}

/** iOS gives unsigned degrees and a hemisphere; Android signs them and gives the hemisphere too. */
function signed(degrees: unknown, hemisphere: unknown): unknown {
  return typeof degrees === 'number' && ['S', 'W'].includes(textOf(hemisphere)) ? -Math.abs(degrees) : degrees
}

/** Many cameras name no zone, but the satellites' time of day is UTC, and the difference is the zone. Else NaN. */
function zoneBySatellites(localTime: string, utcClock: string, place: Point): number {
  const apart = dayjs(`${localTime}Z`).diff(`${localTime.slice(0, 10)}T${utcClock}Z`)
  // The two clocks may be on different dates; the longitude says which way.
  const shift = apart - Math.round((apart - (place.lon / 15) * HOUR) / DAY) * DAY
  const zone = Math.round(shift / ZONE_STEP) * ZONE_STEP

  return Math.abs(shift - zone) <= CLOCK_DRIFT ? zone : NaN
}

/** Where nothing tells the camera's zone, it is taken to be this device's. */
function timeOf(tags: ExifTags, place: Point | null): number {
  const [, year, month, day, clock] = DATE_TIME.exec(textOf(tags.DateTimeOriginal)) ?? []
  if (!clock || Number(year) < 1970) return NaN
  const localTime = `${year}-${month}-${day}T${clock}`
  const namedZone = textOf(tags.OffsetTimeOriginal)
  if (ZONE.test(namedZone)) return dayjs(localTime + namedZone).valueOf()
  const zone = place ? zoneBySatellites(localTime, textOf(tags.GPSTimeStamp), place) : NaN

  return Number.isNaN(zone) ? dayjs(localTime).valueOf() : dayjs(`${localTime}Z`).valueOf() - zone
}

/** Where and when a photo says it was taken. What is absent or impossible is null, and so is 0,0. */
export function readExif(tags: ExifTags): PhotoOrigin {
  const lat = signed(tags.GPSLatitude, tags.GPSLatitudeRef)
  const lon = signed(tags.GPSLongitude, tags.GPSLongitudeRef)
  const place = realPlace(photoSchema.shape.place.catch(null).parse({ lat, lon }))

  return { place, takenAt: photoSchema.shape.takenAt.catch(null).parse(timeOf(tags, place)) }
}
