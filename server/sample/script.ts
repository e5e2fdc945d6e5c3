import type { AssetRef } from '@pli/domain/assets/records'
import type { PhotoInput } from '@pli/domain/attachments/photos'
import type { Point } from '@pli/domain/location/geo'
import type { Role } from '@pli/domain/members/rights'
import type { CommandType, InputOf } from '@pli/domain/sync/commands'

import type { DefectItem } from './defects'
import { createRandom } from './random'

export type Person = { crew: string | null; id: string; name: string; role: Role }
export type Step = { actorId: string; at: number; id: string; input: unknown; type: CommandType }
export type Picture = { id: string; isRepaired: boolean; item: DefectItem }
export type Script = ReturnType<typeof createScript>

type Options = { hasPictures: boolean; name: string; now: number; seed: number }

export function placeOf({ assetLat, assetLon }: AssetRef): Point {
  return { lat: assetLat!, lon: assetLon! }
}

/** A company's history being written: its people, and the commands that they issue. */
export function createScript({ hasPictures, name, now, seed }: Options) {
  const random = createRandom(seed)
  const people: Person[] = []
  const pictures: Picture[] = []
  /** A command depends only on earlier rounds, so each round can be saved in a few large batches. */
  const rounds: Step[][] = []

  function addPerson(role: Role, title: string, crew: string | null = null): Person {
    const letter = String.fromCharCode(65 + people.filter(person => person.role === role).length)
    const person = { crew, id: random.id(), name: `${title} ${letter}`, role }
    people.push(person)

    return person
  }

  function issue<T extends CommandType>(round: number, actor: Person, at: number, type: T, input: InputOf<T>): string {
    const id = random.id()
    rounds[round] ??= []
    rounds[round].push({ actorId: actor.id, at: Math.round(at), id, input, type })

    return id
  }

  function photograph(at: number, asset: AssetRef, item: DefectItem, isRepaired: boolean): PhotoInput[] {
    if (!hasPictures) return []
    const id = random.id()
    pictures.push({ id, isRepaired, item })

    return [{ id, place: placeOf(asset), takenAt: Math.round(at) }]
  }

  return { addPerson, companyId: random.id(), issue, name, now, people, photograph, pictures, random, rounds }
}
