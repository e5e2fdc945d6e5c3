import { assetRefOf } from '@pli/domain/assets/assetRef'

import { bytesOf } from './device'
import { SIMULATED } from './subjects'

const TEXTS = [
  'Split at the bolt',
  'NUL \0 inside',
  'half an emoji \ud83d',
  '=1+1',
  "'; drop table repairs; --",
  'Ünïcödé ⚡'
]

class NothingToActOn extends Error {}

/** What a command's `choose` works with: the records that the phone shows, and values to type in. */
function createUser(device, random, { commandId, files, isRacing, me }) {
  const { records } = device.workspace
  const integer = (least, most) => Math.floor(random.between(least, most + 1))
  const times = (least, most, make) => Array.from({ length: integer(least, most) }, make)
  const degrees = from => from + integer(0, 1024) / 1024

  function matching(kind, test = _record => true) {
    const matches = records.all(kind).filter(record => !record.deletedAt && test(record))
    if (matches.length === 0) throw new NothingToActOn()
    // Members' ids come from the server, so they are not the same from run to run.
    const key = kind === 'members' ? 'name' : 'id'

    return matches.sort((a, b) => (a[key] < b[key] ? -1 : 1))
  }

  const any = (kind, test?) => random.pick(matching(kind, test))
  /** The record to act on. Users who race each other all take the same one. */
  const one = (kind, test?) => (isRacing ? matching(kind, test)[0] : any(kind, test))

  function photo() {
    const taken = device.newPhoto()
    files.push({ id: taken.id, kind: 'photos' })

    return taken
  }

  return {
    any,
    crew: me.crew,
    describe: (type, asset) => assetRefOf(records, type, asset.id),
    either: (...makers) => random.pick(makers)(),
    few: (kind, test?) => [...new Set(times(1, 3, () => one(kind, test)))],
    id: me.id,
    integer,
    now: device.workspace.now,
    one,
    /** A document's file has its command's id. */
    pdf() {
      device.disk.files.add(commandId)
      files.push({ id: commandId, kind: 'documents' })

      return { mimeType: 'application/pdf', sizeBytes: bytesOf('documents', commandId).length }
    },
    photo,
    photos: () => (integer(0, 5) === 0 ? times(1, 2, photo) : []),
    pick: random.pick,
    place: () => ({ lat: degrees(40), lon: degrees(-78) }),
    // Few enough that two coordinators clash.
    poleNumber: () => String(integer(0, 14)),
    role: me.role,
    /** One of these fields, or all. */
    someOf: fields => random.pick([fields, ...Object.entries(fields).map(entry => Object.fromEntries([entry]))]),
    // Numbered, so that the wrong winner of two edits shows.
    text: () => `${random.pick(TEXTS)} ${integer(1, 9999)}`,
    times
  }
}

/** What the phone's user does next, if anything. With `raced`, it is that type of command or nothing. */
export function chooseAction(device, random, raced?) {
  const me = device.workspace.records.get('members', device.user.id)
  const types = Object.entries(SIMULATED)
    .filter(([type, { roles }]) => roles.includes(me?.role) && (!raced || type === raced))
    .flatMap(([type, { weight = 1 }]) => Array(weight).fill(type))

  for (let tries = 0; types.length > 0 && tries < 6; tries++) {
    const [id, type, files] = [random.id(), random.pick(types), []]
    const user = createUser(device, random, { commandId: id, files, isRacing: !!raced, me })
    try {
      return { files, id, input: SIMULATED[type].choose(user), type }
    } catch (error) {
      if (!(error instanceof NothingToActOn)) throw error
    }
  }

  return undefined
}
