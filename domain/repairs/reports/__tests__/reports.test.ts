import Papa from 'papaparse'
import { describe, expect, it } from 'vitest'

import { DAY, HOUR } from '../../../time'
import { closeOutRecord, photosInRecord } from '../closeOutRecord'
import { backlogOf, groupRepairs, holdGroupsOf, tallyOf, tallyOfLine } from '../counts'
import { repairsCsv } from '../repairsCsv'
import { repairsGeoJson } from '../repairsGeoJson'

const FOUND = Date.parse('2027-03-13T15:00Z')
const CLOCKS_CHANGE = Date.parse('2027-03-14T07:00Z')
const now = FOUND + 10 * DAY
const reader = { now, zone: { name: 'America/New_York', offsetAt: at => (at < CLOCKS_CHANGE ? -300 : -240) } }

function repair(changes = {}) {
  return {
    assetId: 'pole',
    assetLat: 40.5,
    assetLon: -77.25,
    assetName: '007',
    assetType: 'pole',
    assigneeId: null,
    createdAt: FOUND,
    doneAt: null,
    donePhotoIds: [],
    dueAt: FOUND + 5 * DAY,
    id: 'repair',
    item: 'crossarm',
    lineId: 'ridge',
    note: '',
    number: 1,
    photoIds: [],
    reporterId: 'inspector',
    severity: 'major',
    status: 'open',
    ...changes
  }
}

function repaired(days, changes = {}) {
  const doneAt = FOUND + days * DAY

  return repair({ assigneeId: 'lineman', doneAt, status: 'verified', verifiedAt: doneAt + DAY, ...changes })
}

const withdrawn = changes => repair({ withdrawnAt: now, withdrawnReason: 'duplicate', ...changes })
const atSubstation = changes => repair({ assetId: 'north', assetType: 'substation', lineId: null, ...changes })

function recordsOf(more = {}) {
  const tables = {
    lines: [
      { deletedAt: null, endSubstationId: 'north', id: 'ridge', name: 'Ridge', voltageKv: 138 },
      { deletedAt: null, id: 'mill', name: 'Mill', startSubstationId: 'north', voltageKv: 69 }
    ],
    members: [
      { id: 'inspector', name: 'Inspector A' },
      { crew: 'Today’s crew', id: 'lineman', name: 'محمد 山田' }
    ],
    ...more
  }
  const where = (kind, field, value) => (tables[kind] ?? []).filter(record => record[field] === value)

  return { get: (kind, id) => where(kind, 'id', id)[0], where }
}

describe('the CSV', () => {
  const csvOf = (one, separator = ',') => repairsCsv(recordsOf({ repairs: [repair()] }), [one], reader, separator)
  const rowOf = one => Papa.parse(csvOf(one), { header: true }).data[0]

  it('keeps its first columns where they were', () => {
    expect(csvOf(repair())).toMatch(
      '\ufeffRepair,Status,Severity,Line,Voltage (kV),Asset,Latitude,Longitude,Finding,Finding note,Found,Found by,Due,' +
        'Assigned,Assigned by,Assigned to,Crew,On hold for,Done,Done by,Done note,Verified,Verified by,Found photos,' +
        'Repaired photos,Time zone,First due,Days late,Days on hold,Ended as,'
    )
  })

  it('names the crew that did the work, and none where that was never stored', () => {
    expect(rowOf(repaired(1, { crew: 'Assigned crew', doneCrew: 'Storm crew' })).Crew).toBe('Storm crew')
    expect(rowOf(repaired(1)).Crew).toBe('')
    expect(rowOf(repair({ assigneeId: 'lineman', status: 'assigned' })).Crew).toBe('Today’s crew')
  })

  it('gives each time its own offset', () => {
    expect(rowOf(repaired(1))).toMatchObject({
      Done: '2027-03-14 11:00',
      'Done offset': 'UTC-04:00',
      Found: '2027-03-13 10:00',
      'Found offset': 'UTC-05:00',
      'Time zone': 'America/New_York'
    })
  })

  it('gives a substation the lines that end there', () => {
    expect(rowOf(atSubstation())).toMatchObject({ Line: 'Mill / Ridge', 'Voltage (kV)': '69 / 138' })
  })

  it('says how late, how long on hold and how it ended', () => {
    expect(rowOf(repaired(7, { firstDueAt: FOUND + DAY, heldMs: 36 * HOUR }))).toMatchObject({
      'Days late': '2',
      'Days on hold': '1.5',
      'Days past first due': '6',
      'Ended as': 'Repaired',
      'First due': '2027-03-14 11:00'
    })
    expect(rowOf(repaired(5.001))).toMatchObject({ 'Days late': '0.1', 'Days past first due': '', 'First due': '' })
    expect(rowOf(repair())).toMatchObject({ 'Days late': '5', 'Ended as': '' })
    expect(rowOf(withdrawn({ duplicateOfId: 'repair' }))).toMatchObject({
      'Days late': '',
      'Duplicate of': 'R-1',
      'Ended as': 'Withdrawn: duplicate'
    })
  })

  it('gives the time of receipt where it is over an hour later', () => {
    const late = repaired(1, { serverReceivedAt: FOUND + HOUR })
    const events = [{ at: late.doneAt, repairId: late.id, serverReceivedAt: late.doneAt + 2 * DAY, type: 'done' }]

    expect(Papa.parse(repairsCsv(recordsOf({ events }), [late], reader, ','), { header: true }).data).toMatchObject([
      { 'Done received': '2027-03-16 11:00', 'Finding received': '' }
    ])
  })

  it('keeps a formula as text, and a negative number as a number', () => {
    expect(rowOf(repair({ note: '=1+1\n"two", three' }))['Finding note']).toBe(`'=1+1\n"two", three`)
    expect(csvOf(repair({ note: '-1,5+A1' }), ';')).toContain(`;Pole 007;40,5;-77,25;Crossarm;"'-1,5+A1";`)
  })
})

it('writes GeoJSON with longitude first, and keeps a repair that has no position', () => {
  const repairs = [repair({ foundLat: 41, foundLon: -78 }), repair({ assetLat: null, assetLon: null })]

  expect(JSON.parse(repairsGeoJson(recordsOf(), repairs, now))).toMatchObject({
    features: [
      {
        geometry: { coordinates: [-78, 41], type: 'Point' },
        properties: { Done: null, Found: '2027-03-13T15:00:00.000Z' }
      },
      { geometry: null }
    ],
    type: 'FeatureCollection'
  })
})

describe('the counts', () => {
  it('never take a withdrawn repair for repaired, open or overdue', () => {
    const repairs = [repair(), repaired(1), repaired(7), withdrawn(), withdrawn({ doneAt: FOUND, status: 'done' })]

    expect(tallyOf(repairs, now)).toEqual({ onTime: 1, overdue: 1, repaired: 2, unclosed: 1 })
    expect(backlogOf(repairs, now)).toMatchObject({
      critical: { medianToClose: null },
      major: { byAge: { month: 1, older: 0, quarter: 0, week: 0 }, medianToClose: 5 * DAY, repaired: 2 }
    })
  })

  it('put a substation’s repair under each of its lines', () => {
    const repairs = [
      repair({ holdReason: 'outage' }),
      atSubstation({ holdReason: 'outage' }),
      repaired(1, { doneCrew: 'A' })
    ]
    const records = recordsOf({ repairs })
    const sizes = by =>
      Object.fromEntries([...groupRepairs(records, repairs, by)].map(([key, all]) => [key, all.length]))

    expect([sizes('line'), sizes('crew')]).toEqual([{ mill: 1, ridge: 3 }, { A: 1 }])
    expect(tallyOfLine(records, 'ridge', now)).toMatchObject({ overdue: 2, unclosed: 2 })
    expect(holdGroupsOf(records, repairs).map(({ count, lineName }) => [lineName, count])).toEqual([
      ['Ridge', 2],
      ['Mill', 1]
    ])
  })
})

it('makes a record with both sets of photos and each deferral, in which what users wrote stays text', () => {
  const closed = repaired(7, {
    doneNote: '<img src=x onerror="alert(1)">',
    donePhotoIds: ['after'],
    firstDueAt: FOUND + DAY,
    photoIds: ['before']
  })
  const deferral = { actorId: 'inspector', at: FOUND, dueAt: closed.dueAt, repairId: 'repair', type: 'due_changed' }
  const records = recordsOf({
    events: [{ ...deferral, note: 'Outage window', serverReceivedAt: FOUND + 2 * HOUR }],
    photos: [{ id: 'before', lat: 40.5, lon: -77.25, takenAt: FOUND + HOUR }],
    repairs: [withdrawn({ duplicateOfId: 'repair', id: 'twin', photoIds: ['twin’s'] })]
  })
  const sources = new Map([['before', 'blob:before']])
  const page = closeOutRecord(records, [closed], { ...reader, companyName: '</h1><script>', madeBy: 'A & B', sources })

  expect(photosInRecord(records, [closed])).toEqual(['before', 'twin’s', 'after'])
  expect(page.match(/<(img|script)[^>]*>/g)).toEqual(['<img alt="" src="blob:before">'])
  expect(page.match(/Photo not available/g)).toHaveLength(2)
  for (const words of [
    '2027-03-13 11:00 UTC-05:00<br>40.50000, -77.25000',
    '<th>First due</th><td>2027-03-14 11:00 UTC-04:00',
    'Due date changed: due 2027-03-18 11:00 UTC-04:00',
    'Outage window',
    ', received 2027-03-13 12:00 UTC-05:00',
    '<bdi>محمد 山田</bdi>'
  ]) {
    expect(page).toContain(words)
  }
})
