import { distanceM } from '@pli/domain/location/geo'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { findRoute } from '../findRoute'
import { addressAt } from '../nearestRoad'
import { buildNetwork } from '../network'
import { readRoads } from '../readRoads'
import { at, road, roadsText } from './roadFiles'

const networkOf = roads => buildNetwork(readRoads({ geoJson: roadsText(roads) }).ways)
const drive = (roads, from, to) => findRoute(networkOf(roads), at(...from), at(...to))
const about = metres => expect.closeTo(metres, -1)

/** 1 km by the tagged road, or 2 km round it. */
// prettier-ignore
const shortCut = tags => [
  road({}, [-100, 0], [0, 0], [0, 500], [1000, 500], [1000, 0], [1100, 0]),
  road(tags, [0, 0], [1000, 0])
]
const eastward = tags => drive(shortCut(tags), [-100, 0], [1100, 0]).distanceM - 200
const westward = tags => drive(shortCut(tags), [1100, 0], [-100, 0]).distanceM - 200

describe('which roads are taken', () => {
  it.each([
    [{}, 1000, 1000],
    [{ oneway: 'yes' }, 1000, 2000],
    [{ oneway: true }, 1000, 2000],
    [{ oneway: -1 }, 2000, 1000],
    [{ junction: 'roundabout' }, 1000, 2000],
    [{ highway: 'motorway' }, 1000, 2000],
    [{ highway: 'motorway', oneway: 'no' }, 1000, 1000],
    [{ highway: 'footway' }, 2000, 2000],
    [{ highway: 'path' }, 2000, 2000],
    [{ highway: 'cycleway' }, 2000, 2000],
    [{ highway: 'constructor' }, 2000, 2000],
    [{ access: 'no' }, 2000, 2000],
    [{ access: 'no', motor_vehicle: 'yes' }, 1000, 1000],
    [{ access: 'yes', motorcar: 'no' }, 2000, 2000],
    [{ access: 'private' }, 2000, 2000],
    [{ highway: null, railway: 'rail' }, 2000, 2000],
    [{ waterway: 'river' }, 2000, 2000],
    [{ other_tags: '"voltage"=>"110000","power"=>"line"' }, 2000, 2000],
    [{ highway: null, osm_id: '7' }, 2000, 2000],
    [{ highway: 'secondary', other_tags: '"railway"=>"abandoned","oneway"=>"yes"' }, 1000, 2000],
    [{ highway: 'secondary', other_tags: '"note"=>"a \\"b\\", c","motor_vehicle"=>"no"' }, 2000, 2000],
    [{ highway: null, name: 'Tower 4 access', railway: null }, 1000, 1000],
    [{ maxspeed: '10' }, 2000, 2000],
    [{ maxspeed: '15 mph' }, 1000, 1000]
  ])('%j is %d m eastward and %d m westward', (tags, east, west) => {
    expect([eastward(tags), westward(tags)]).toEqual([about(east), about(west)])
  })

  it('takes a private track to a tower that stands on it', () => {
    const roads = [
      road({}, [0, 0], [500, 0], [1000, 0]),
      road({ highway: 'track', access: 'private' }, [500, 0], [500, 800])
    ]

    expect(drive(roads, [0, 0], [500, 800])).toMatchObject({ distanceM: about(1300), lastStretchM: 0 })
  })

  it('goes round the block to a place behind it on a one-way road', () => {
    expect(drive(shortCut({ oneway: 'yes' }), [600, 0], [400, 0]).distanceM).toEqual(about(2800))
    expect(drive(shortCut({ oneway: 'yes' }), [400, 0], [600, 0]).distanceM).toEqual(about(200))
  })

  it('does not stop on a motorway', () => {
    const roads = [road({ highway: 'motorway' }, [0, 0], [3000, 0]), road({}, [0, 0], [0, 300], [3000, 300])]

    expect(drive(roads, [0, 0], [2000, 50]).lastStretchM).toEqual(about(250))
  })

  it('finds the same time as trying every way, on any grid of one-way and two-way roads', () => {
    const places = Array.from({ length: 16 }, (_, index) => [(index % 4) * 400, Math.floor(index / 4) * 400])
    const links = places
      .flatMap((_, from) => [from % 4 < 3 && [from, from + 1], from < 12 && [from, from + 4]])
      .filter(Boolean)
    const tags = fc.record({
      maxspeed: fc.integer({ min: 10, max: 50 }),
      oneway: fc.constantFrom('no', 'no', 'yes', '-1')
    })
    const place = fc.nat(15)

    fc.assert(
      fc.property(fc.array(tags, { minLength: 24, maxLength: 24 }), place, place, (tagged, start, end) => {
        const seconds = places.map((_, index) => (index === start ? 0 : Infinity))
        for (let round = 0; round < places.length; round++) {
          links.forEach(([a, b], index) => {
            const { maxspeed, oneway } = tagged[index]
            const time = distanceM(at(...places[a]), at(...places[b])) / ((maxspeed * 0.9) / 3.6)
            if (oneway !== '-1') seconds[b] = Math.min(seconds[b], seconds[a] + time)
            if (oneway !== 'yes') seconds[a] = Math.min(seconds[a], seconds[b] + time)
          })
        }
        fc.pre(start !== end && seconds[end] < Infinity)
        const roads = links.map(([a, b], index) => road(tagged[index], places[a], places[b]))

        expect(Math.abs(drive(roads, places[start], places[end]).durationS - seconds[end])).toBeLessThan(0.6)
      }),
      { numRuns: 300, seed: 1 }
    )
  })
})

describe('where the roads end', () => {
  const main = road({ name: 'Mill Road' }, [0, 0], [2000, 0])

  it('leaves the road abreast of the pole, and gives the last stretch apart', () => {
    const route = drive([main], [100, 0], [1500, 240])

    expect(route).toMatchObject({ distanceM: about(1400), durationS: 126, isEstimate: false, lastStretchM: about(240) })
    expect(distanceM(route.path.at(-1), at(1500, 0))).toBeLessThan(1)
  })

  it('drives as near as it can to a track that joins nothing', () => {
    const route = drive([main, road({}, [1400, 300], [1600, 300])], [0, 0], [1500, 310])

    expect(route).toMatchObject({ distanceM: about(1500), isEstimate: false, lastStretchM: about(310) })
  })

  it('starts from the public road when the yard is not joined to it', () => {
    const route = drive([main, road({}, [0, 60], [80, 60])], [40, 60], [1500, 0])

    expect(route).toMatchObject({ distanceM: about(1460), isEstimate: false, lastStretchM: 0 })
  })

  it.each([
    ['no road is near the pole', [0, 0], [0, 5000], 'no_road_at_end'],
    ['no road is near the user', [0, 5000], [0, 0], 'no_road_at_start'],
    ['the pole is nearer than the road', [0, 900], [100, 900], 'roads_lead_no_nearer']
  ])('gives the direct line as an estimate when %s', (_, from, to, estimateReason) => {
    expect(drive([main], from, to)).toMatchObject({
      distanceM: about(distanceM(at(...from), at(...to)) * 1.3),
      estimateReason,
      isEstimate: true,
      path: [at(...from), at(...to)]
    })
  })

  it('names the nearest road that has a name and can be driven', () => {
    const network = networkOf([
      main,
      road({}, [0, 400], [2000, 400]),
      road({ highway: 'path', name: 'Trail' }, [0, 500], [2000, 500])
    ])

    expect([40, 490, 5000].map(north => addressAt(network, at(1000, north)))).toEqual([
      'Mill Road',
      'Near Mill Road',
      null
    ])
  })
})
