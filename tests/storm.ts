import { poleRef } from '@pli/domain/assets/assetRef'
import { CHECKLISTS } from '@pli/domain/inspections/checklists'
import Papa from 'papaparse'

// A storm over the sample company, for the week in the browser and on the phone rig. What the exports should say is
// worked out from this plan alone, never from the records or the app's own counts.

/** In every finding's note, and in nothing that the sample has. */
export const STORM = 'hailstorm'

export const OUTAGES = [
  { count: 20, crew: 'Crew 1', firstPole: 1, lead: 'Lineman A', line: 'Quarry–Ridge' },
  { count: 14, crew: 'Tree crew', firstPole: 15, lead: 'Contractor A', line: 'Valley–Lakeside' }
]

const ITEMS = ['crossarm', 'insulators', 'hardware']

/** 34 defects, and then 6 of them again. The first repeat is worse than what it repeats, and has a photo. */
export function planStorm(lines, poles) {
  const defects = OUTAGES.flatMap(({ count, crew, firstPole, line }) => {
    const lineId = lines.find(each => each.name === line).id

    return Array.from({ length: count }, (_, at) => ({
      crew,
      item: ITEMS[at % ITEMS.length],
      line,
      pole: poles.find(pole => pole.lineId === lineId && pole.number === `${firstPole + at}`),
      severity: at % 5 === 4 ? 'critical' : 'major'
    }))
  })
  const repeats = [0, 4, 6, 21, 24, 27].map(at => ({
    ...defects[at],
    original: defects[at],
    severity: at === 0 ? 'critical' : 'major'
  }))
  const findings = [...defects, ...repeats]
  findings.forEach((finding, at) => (finding.note = `After the ${STORM} (${at + 1} of ${findings.length})`))

  return { defects, findings, regraded: defects[1], repeats }
}

/** The input of the inspection that reports a finding. */
export function inspectionOf({ item, line, note, photoId, pole, severity }, at) {
  const place = { lat: pole.lat, lon: pole.lon }
  const photos = photoId ? [{ id: photoId, place, takenAt: at }] : []

  return {
    asset: poleRef(pole, line),
    findings: CHECKLISTS.pole.map(each =>
      each === item ? { item, note, photos, rating: severity } : { item: each, note: '', photos: [], rating: 'ok' }
    ),
    hazards: [],
    position: { ...place, accuracyM: 5, at },
    startedAt: at
  }
}

/** Gives each finding the id and the number of the repair that it opened. */
export function nameRepairs({ findings }, repairs) {
  for (const finding of findings) {
    const { id, number } = repairs.find(repair => repair.note === finding.note)
    Object.assign(finding, { id, name: `R-${number}` })
  }
}

/** In the order of the repairs' numbers, whatever order the list had. */
const inOrder = rows => rows.toSorted((a, b) => a.Repair.localeCompare(b.Repair, 'en', { numeric: true }))
const titled = word => word[0].toUpperCase() + word.slice(1)

/**
 * The end of the week, by repair number. The work was done between 1 and 30 days after the storm, so what was found
 * critical is late. `doneBy` and `photos` are noted on a finding as its job is done.
 */
export function expectedEnd({ findings, regraded, repeats }, { isRegradedLate }) {
  const ends = findings.map(finding => {
    const { crew, doneBy, line, name, original, photoId, photos = 0, pole, severity } = finding
    const merged = repeats.filter(repeat => repeat.original === finding)
    const wasCritical = [finding, ...merged].some(each => each.severity === 'critical')
    const row = {
      Asset: `Pole ${pole.number}`,
      Crew: original ? '' : crew,
      'Done by': doneBy ?? '',
      'Duplicate of': original?.name ?? '',
      'Ended as': original ? 'Withdrawn: duplicate' : 'Repaired',
      'First severity': titled(severity),
      isLate: !original && (wasCritical || (finding === regraded && isRegradedLate)),
      Latitude: pole.lat,
      Line: line,
      Longitude: pole.lon,
      Repair: name,
      'Repaired photos': photos,
      Severity: wasCritical || finding === regraded ? 'Critical' : 'Major',
      Status: original ? 'Open' : 'Verified',
      wasHeld: !original
    }
    const sheet = {
      Outcome: original ? `Withdrawn: duplicate of ${original.name}` : 'Repaired',
      pictures: photos + [{ photoId }, ...merged].filter(each => each.photoId).length,
      Repair: name
    }

    return { row, sheet }
  })
  const repaired = ends.filter(({ row }) => row['Ended as'] === 'Repaired')
  const onTime = repaired.filter(({ row }) => !row.isLate).length

  return {
    rows: inOrder(ends.map(end => end.row)),
    sheets: inOrder(ends.map(end => end.sheet)),
    summary: `${ends.length} repairs: ${repaired.length} repaired (${onTime} on time), ${repeats.length} withdrawn, 0 not closed.`
  }
}

function comparable(cells) {
  return {
    ...Object.fromEntries(Object.entries(cells).map(([heading, value]) => [heading, value ?? ''])),
    isLate: cells['Days late'] > 0,
    wasHeld: cells['Days on hold'] > 0
  }
}

export function readCsv(text) {
  return inOrder(Papa.parse(text, { dynamicTyping: true, header: true }).data.map(comparable))
}

export function readGeoJson(text) {
  const rows = JSON.parse(text).features.map(({ geometry, properties }) =>
    comparable({ ...properties, Latitude: geometry.coordinates[1], Longitude: geometry.coordinates[0] })
  )

  return inOrder(rows)
}

export function readRecord(html) {
  const [, ...sheets] = html.split('<article>')

  return inOrder(
    sheets.map(sheet => ({
      Outcome: /Outcome<\/th><td>([^<]*)/.exec(sheet)[1],
      pictures: sheet.split('<img').length - 1,
      Repair: /<h2>(\S+)/.exec(sheet)[1],
      text: sheet.replaceAll(/<[^>]*>/g, ' ')
    }))
  )
}
