import { assetLabel } from '../../assets/assetRef'
import { ITEM_LABELS } from '../../inspections/checklists'
import { RATING_LABELS } from '../../inspections/ratings'
import type { Records } from '../../sync/records'
import { duplicatesOf } from '../duplicates'
import { timeOnHold } from '../holds'
import { STATUS_LABELS, type Repair } from '../records'
import { isWithdrawn } from '../status'
import { tallyOf } from './counts'
import { crewOf, daysLate, doerOf, endOf, inDays, isRepaired, linesOf, repairNumber, positionOf } from './facts'
import { markup, type Html } from './html'
import { localTime, offsetLabel, type Reader } from './localTime'
import { timelineOf, withReceipt } from './timeline'

/** A record is one page in memory, with its photos in it. */
export const RECORD_LIMITS = { photos: 1500, repairs: 500 }

type Making = Reader & {
  companyName: string
  madeBy: string
  /** Each photo's address for the page. One that is missing is said to be so. */
  sources: ReadonlyMap<string, string>
}

/** The system's own fonts, which cover every script that the device can show. */
const STYLE = markup`
  @page { margin: 13mm }
  body { color: #282f3e; font: 9.5pt/1.35 system-ui, sans-serif; margin: 0; overflow-wrap: anywhere }
  h1 { font-size: 17pt; margin: 0 }
  h2 { border-bottom: 2px solid; font-size: 14pt; margin: 14pt 0 6pt }
  h3 { break-after: avoid; font-size: 11pt; margin: 10pt 0 3pt }
  p { margin: 2pt 0 }
  article + article { break-before: page }
  table { border-collapse: collapse; table-layout: fixed; width: 100% }
  tr, figure { break-inside: avoid }
  th, td { border-bottom: 1px solid #cccfd6; padding: 2pt 8pt 2pt 0; text-align: left; vertical-align: top }
  th, figcaption, header p { color: #565e6e; font-weight: normal }
  .facts th { width: 17% }
  bdi { white-space: pre-wrap }
  figure { display: inline-block; font-size: 8pt; margin: 0 1% 6pt 0; vertical-align: top; width: 32% }
  img, .missing { display: block; height: 42mm; object-fit: contain; object-position: left; width: 100% }
  .missing { align-content: center; box-shadow: inset 0 0 0 1px #cccfd6; text-align: center }`

/** What a user wrote, which keeps its own direction without turning the words around it. */
function written(text: string | null | undefined): Html | null {
  return text ? markup`<bdi>${text}</bdi>` : null
}

function coordinates({ lat, lon }: { lat: number | null; lon: number | null }): string {
  return lat === null || lon === null ? 'No position' : `${lat.toFixed(5)}, ${lon.toFixed(5)}`
}

function days(count: number): string {
  return `${count} ${count === 1 ? 'day' : 'days'}`
}

/** A duplicate's photos show on the repair that stands. */
function foundPhotosOf(records: Records, repair: Repair): string[] {
  return [...new Set([repair, ...duplicatesOf(records, repair)].flatMap(each => each.photoIds))]
}

export function photosInRecord(records: Records, repairs: readonly Repair[]): string[] {
  return [...new Set(repairs.flatMap(repair => [...foundPhotosOf(records, repair), ...repair.donePhotoIds]))]
}

function repairPage(records: Records, repair: Repair, { now, sources, zone }: Making): Html {
  const when = (at: number) => `${localTime(at, zone)} ${offsetLabel(at, zone)}`
  const nameOf = (id: string | null) => written(id && records.get('members', id)?.name)
  const late = daysLate(repair, repair.dueAt, now)
  const lines = linesOf(records, repair).map(line =>
    line.voltageKv ? `${line.name}, ${line.voltageKv} kV` : line.name
  )
  const standing = repair.duplicateOfId && records.get('repairs', repair.duplicateOfId)
  const isRegraded = repair.firstSeverity && repair.firstSeverity !== repair.severity
  const pair = (label: string, value: Html | string | null) => markup`<th>${label}</th><td>${value}</td>`

  function figure(id: string): Html {
    const [photo, source] = [records.get('photos', id), sources.get(id)]

    return markup`<figure>
      ${source ? markup`<img alt="" src="${source}">` : markup`<div class="missing">Photo not available</div>`}
      <figcaption>${photo?.takenAt ? withReceipt(photo, photo.takenAt, when) : 'No time'}<br>${photo ? coordinates(photo) : 'No position'}</figcaption>
    </figure>`
  }

  const evidence = (title: string, note: string | null, ids: readonly string[]) =>
    markup`<h3>${title}</h3><p>${written(note)}</p>${ids.length > 0 ? ids.map(figure) : markup`<p>No photos.</p>`}`

  return markup`<article>
    <h2>${repairNumber(repair)} ${written(assetLabel(repair))} · ${ITEM_LABELS[repair.item]}</h2>
    <table class="facts">
      <tr>${pair('Line', written(lines.join(' / ')))}${pair('Position', coordinates(positionOf(repair)))}</tr>
      <tr>
        ${pair('Severity', markup`${RATING_LABELS[repair.severity]}${isRegraded && ` (first ${RATING_LABELS[repair.firstSeverity!]})`}`)}
        ${pair('Outcome', markup`${endOf(repair) ?? `Not closed: ${STATUS_LABELS[repair.status]}`}${standing && ` of ${repairNumber(standing)}`}`)}
      </tr>
      <tr>${pair('First due', repair.firstDueAt ? when(repair.firstDueAt) : 'Not recorded')}${pair('Due', when(repair.dueAt))}</tr>
      <tr>${pair('Late by', late === null ? null : days(late))}${pair('On hold for', days(inDays(timeOnHold(repair, now))))}</tr>
      <tr>${pair('Done by', nameOf(doerOf(repair)))}${pair('Crew', written(crewOf(records, repair)))}</tr>
    </table>
    ${evidence('Found', repair.note, foundPhotosOf(records, repair))}
    ${(repair.doneAt !== null || repair.donePhotoIds.length > 0) && evidence(isRepaired(repair) ? 'Repaired' : 'Work, not verified', repair.doneNote, repair.donePhotoIds)}
    <h3>Who did what</h3>
    <table>
      <thead><tr><th>When</th><th>What</th><th>Who</th><th>Note or reason</th></tr></thead>
      ${timelineOf(records, repair, when).map(
        ({ actorId, note, time, what }) =>
          markup`<tr><td>${time}</td><td>${written(what)}</td><td>${nameOf(actorId)}</td><td>${written(note)}</td></tr>`
      )}
    </table>
  </article>`
}

/** A page to print, with a sheet for each repair. It runs no script and names no address but its photos'. */
export function closeOutRecord(records: Records, repairs: readonly Repair[], making: Making): string {
  const { companyName, madeBy, now, zone } = making
  const { onTime, repaired, unclosed } = tallyOf(repairs, now)
  const withdrawn = repairs.filter(isWithdrawn).length
  const summary = `${repairs.length} repairs: ${repaired} repaired (${onTime} on time), ${withdrawn} withdrawn, ${unclosed} not closed.`

  return markup`<!doctype html>
    <html lang="en">
      <head><meta charset="utf-8"><title>Close-out record</title><style>${STYLE}</style></head>
      <body>
        <header>
          <h1>Close-out record · ${written(companyName)}</h1>
          <p>Made ${localTime(now, zone)} ${offsetLabel(now, zone)} by ${written(madeBy)}. ${repairs.length > 1 && summary}</p>
        </header>
        ${repairs.map(repair => repairPage(records, repair, making))}
      </body>
    </html>`.text
}
