import type { LiveRecords } from '@database/liveRecords'
import { byName } from '@modules/members/byName'
import type { Member } from '@pli/domain/members/records'
import { UNASSIGNED } from '@pli/domain/repairs/reports/criteria'
import { takesRepairs } from '@pli/domain/repairs/status'
import { isLive } from '@pli/domain/sync/fields'
import type { Records } from '@pli/domain/sync/records'

// What the filter offers. Repairs outlast their lines and assignees, so those stay on offer, after the present ones.

type Choice = { label: string; value: string }

/** A purged line has left only its name on its repairs. */
export function lineNameOf(records: Records, id: string): string {
  const line = records.get('lines', id)
  if (line && isLive(line)) return line.name
  const name = line?.name ?? records.where('repairs', 'lineId', id)[0]?.lineName

  return name ? `${name} (deleted)` : 'Unknown line'
}

export function assigneeNameOf(records: Records, id: string): string {
  if (id === UNASSIGNED) return 'Unassigned'
  const member = records.get('members', id)
  if (!member) return 'Unknown member'

  return takesRepairs(member) ? member.name : `${member.name} (former)`
}

function inOrder(ids: readonly string[], nameOf: (id: string) => string): Choice[] {
  return ids
    .map(id => ({ id, name: nameOf(id) }))
    .sort(byName)
    .map(({ id, name }) => ({ label: name, value: id }))
}

export function lineChoices(records: LiveRecords): Choice[] {
  const live = new Set(
    records
      .all('lines')
      .filter(isLive)
      .map(line => line.id)
  )
  const gone = new Set<string>()
  for (const { lineId } of records.all('repairs')) if (lineId !== null && !live.has(lineId)) gone.add(lineId)

  return [live, gone].flatMap(ids => inOrder([...ids], id => lineNameOf(records, id)))
}

export function assigneeChoices(records: LiveRecords): Choice[] {
  const members = records.all('members')
  const isFormer = (member: Member) =>
    !takesRepairs(member) && records.where('repairs', 'assigneeId', member.id).length > 0
  const groups = [[UNASSIGNED], ...[takesRepairs, isFormer].map(test => members.filter(test).map(member => member.id))]

  return groups.flatMap(ids => inOrder(ids, id => assigneeNameOf(records, id)))
}

export function crewNames(records: LiveRecords): string[] {
  const names = new Set(
    records
      .all('members')
      .filter(takesRepairs)
      .map(member => member.crew)
  )
  for (const repair of records.all('repairs')) names.add(repair.doneAt === null ? repair.crew : repair.doneCrew)

  return inOrder(
    [...names].flatMap(name => name || []),
    name => name
  ).map(choice => choice.value)
}
