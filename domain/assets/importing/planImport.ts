import { nameKey, type ImportedLine, type ImportedPoint, type Preview } from '../../api/imports'
import { isLive } from '../../sync/fields'
import type { Kind, RecordOf, Records } from '../../sync/records'
import { polesOfLine } from '../poleRules'
import type { Line, Pole } from '../records'
import { afterEdits, compareSites, type Differences, type Judge } from './compareSites'
import { finderOf, groupBy, matchSites, REACH_M, type Site, type StoredSite } from './matchSites'
import { planPoles, type PolePlan } from './planPoles'

/** Whether a line of the file is the stored one that stands on its towers, and if so under which name. */
export type TwinAnswer = 'another' | 'file-name' | 'stored-name'

export type Decisions = {
  /** For a file that names no line. */
  name: string
  /** See `tickOf`. */
  ticked: ReadonlySet<string>
  /** By `Twin.key`. */
  twins: Readonly<Record<string, TwinAnswer>>
}

/** A stored line of another name, on the towers of one in the file. */
export type Twin = { answer: TwinAnswer | undefined; fileName: string; key: string; line: Line }

export type LinePlan = PolePlan & {
  existing: Line | undefined
  name: string
  twin: Twin | undefined
  /** Null when neither the file nor the company knows it. */
  voltageKv: number | null
}

export type ImportPlan = {
  /** False with the first release's server, which cannot check that a name is still free. */
  canCheckNames: boolean
  lines: LinePlan[]
  obstacle: string | undefined
  /** `sites` are all the substations as they will be stored. */
  substations: (Differences & { sites: Site[] }) | undefined
}

type AllRecords = Records & { all<K extends Kind>(kind: K): readonly RecordOf[K][] }

const HISTORY = ['repairs', 'hazards', 'inspections'] as const

function sitesOf(points: readonly ImportedPoint[], ids: readonly string[] | undefined): Site[] {
  return points.map(([label, lat, lon], index) => ({ label, lat, lon, utilityId: ids?.[index] || undefined }))
}

function storedPoles(records: Records, lineId: string): StoredSite[] {
  return polesOfLine(records, lineId).map(({ id, lat, lon, number, utilityId }) => ({
    id,
    label: number,
    lat,
    lon,
    utilityId
  }))
}

/** Gives a function that finds which of these lines shares at least half of its towers, or half of the file's. */
function twinFinderOf(records: Records, lines: readonly Line[]) {
  const polesOf = new Map(lines.map(line => [line.id, records.where('poles', 'lineId', line.id).filter(isLive)]))
  const poles = [...polesOf.values()].flat()
  const findNear = finderOf(poles, REACH_M.most)
  const byId = groupBy(
    poles.filter(pole => pole.utilityId),
    pole => pole.utilityId
  )

  return (sites: readonly Site[], claimed: ReadonlySet<Line | undefined>): Line | undefined => {
    if (poles.length === 0) return undefined
    const shared = new Set<Pole>(sites.flatMap(site => [...findNear(site), ...(byId.get(site.utilityId) ?? [])]))
    const fits = [...groupBy([...shared], pole => pole.lineId)]
      .filter(([lineId, { length }]) => 2 * length >= Math.min(sites.length, polesOf.get(lineId)!.length))
      .sort((a, b) => b[1].length - a[1].length)

    return fits.map(([lineId]) => lines.find(line => line.id === lineId)).find(line => !claimed.has(line))
  }
}

function planLines(records: AllRecords, preview: Preview, decisions: Decisions, judge: Judge) {
  const stored = records.all('lines').filter(isLive)
  const byName = groupBy(stored, line => nameKey(line.name))
  const namesakesOf = ({ name }: ImportedLine) => byName.get(nameKey(name ?? decisions.name)) ?? []
  const claimed = new Set<Line | undefined>(preview.lines.flatMap(namesakesOf))
  let findTwin: ReturnType<typeof twinFinderOf> | undefined

  function twinOf(fileName: string, sites: readonly Site[]): Twin | undefined {
    findTwin ??= twinFinderOf(
      records,
      stored.filter(line => !claimed.has(line))
    )
    const line = findTwin(sites, claimed)
    if (!line) return undefined
    const key = `${line.id} ${nameKey(fileName)}`
    const answer = decisions.twins[key]
    if (answer && answer !== 'another') claimed.add(line)

    return { answer, fileName, key, line }
  }

  const lines = preview.lines.map((read): LinePlan => {
    const [fileName, sites] = [read.name ?? decisions.name, sitesOf(read.poles, read.ids)]
    const [namesake] = namesakesOf(read)
    const twin = namesake || !fileName ? undefined : twinOf(fileName, sites)
    const existing = namesake ?? (twin?.answer && twin.answer !== 'another' ? twin.line : undefined)

    return {
      ...planPoles(sites, existing ? storedPoles(records, existing.id) : [], preview.columns.number !== '', judge),
      existing,
      name: existing && twin?.answer !== 'file-name' ? existing.name : fileName,
      twin,
      voltageKv: read.voltageKv ?? existing?.voltageKv ?? null
    }
  })
  const twice = preview.lines.map(namesakesOf).find(namesakes => namesakes.length > 1)?.[0]

  return {
    lines,
    obstacle:
      twice && `Two of your lines are called “${twice.name}”. Rename one, so that the file updates the right one.`
  }
}

function planSubstations(records: AllRecords, preview: Preview, judge: Judge): ImportPlan['substations'] {
  const sites = sitesOf(preview.substations, preview.substationIds)
  const stored = records
    .all('substations')
    .filter(isLive)
    .map(({ id, lat, lon, name, utilityId }) => ({ id, label: name, lat, lon, utilityId }))

  const found = compareSites(sites, stored, matchSites(sites, stored, nameKey), judge)
  const deleted = new Set<Site>(found.deleted)

  return { ...found, sites: afterEdits([...stored.filter(site => !deleted.has(site)), ...found.added], found.edits) }
}

/** What importing a file would change, given what the user has decided so far. */
export function planImport(records: AllRecords, preview: Preview, decisions: Decisions): ImportPlan {
  const judge: Judge = {
    hasHistory: id => HISTORY.some(kind => records.where(kind, 'assetId', id).length > 0),
    ticked: decisions.ticked
  }

  return {
    ...planLines(records, preview, decisions, judge),
    canCheckNames: preview.overrulings !== undefined,
    substations: preview.substations.length > 0 ? planSubstations(records, preview, judge) : undefined
  }
}

export function lineChangesOf({ existing, name, voltageKv }: LinePlan): { name?: string; voltageKv?: number } {
  if (!existing) return {}

  return {
    ...(name !== existing.name && { name }),
    ...(voltageKv !== null && voltageKv !== existing.voltageKv && { voltageKv })
  }
}

export function differencesOf({ lines, substations }: ImportPlan): Differences[] {
  return substations ? [...lines, substations] : lines
}

/** How many changes would be saved. */
export function countChanges(plan: ImportPlan): number {
  return [
    ...differencesOf(plan).map(({ added, deleted, edits }) => added.length + deleted.length + edits.length),
    ...plan.lines.map(line => line.reordered.length + Object.keys(lineChangesOf(line)).length)
  ].reduce((sum, count) => sum + count, 0)
}
