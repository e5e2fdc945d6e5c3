import { expect } from 'vitest'

import { assetRefOf } from '../assets/assetRef'
import { CHECKLISTS } from '../inspections/checklists'
import { ROLES } from '../members/rights'
import { moveOn } from '../repairs/moves'
import { parseInput, runCommand } from '../sync/commands'
import { createOverlay } from '../sync/overlay'
import { runRule } from '../sync/rules'

export const PLACE = { lat: 40, lon: -77 }

export function photo(number) {
  return { id: String(number).padStart(16, 'p'), place: PLACE, takenAt: 1 }
}

export function refusal(code) {
  return expect.objectContaining({ code })
}

/** A company in memory, with a member named after each role, a second coordinator and a line of three poles. */
export function foundCompany() {
  const records = createOverlay({ get: () => undefined, where: () => [] })
  const members = [...ROLES.map(role => [role, role]), ['tlc2', 'tlc']].map(([id, role]) => ({
    kind: 'members',
    record: { crew: null, id, pastRoles: [], removedAt: null, role }
  }))
  records.apply([...members, { kind: 'companies', record: { criticalDays: 1, id: 'company', majorDays: 30 } }])
  let version = 0

  /** Each step is a second later than the last and has seen it, unless `overrides` says otherwise. */
  function step(actorId, overrides, writesOf) {
    const commandId = String((version += 1)).padStart(16, '0')
    const who = { actor: records.get('members', actorId), companyId: 'company', deviceId: actorId }
    const when = { at: version * 1000, clockOffset: 0, seen: version - 1, version }
    records.apply(writesOf({ ...who, ...when, commandId, isReplay: false, records, ...overrides }))

    return commandId
  }

  const run = (actorId, type, input, overrides = {}) =>
    step(actorId, overrides, setup => runCommand(type, parseInput(type, input), setup))
  const addLine = name =>
    run('tlc', 'createLine', { endSubstationId: null, inspectorIds: [], name, startSubstationId: null, voltageKv: 138 })
  const lineId = addLine('Ridge')
  const polesId = run('tlc', 'addPoles', { lineId, poles: ['1', '2', '3A'].map(number => ({ number, place: PLACE })) })
  const poleIds = [0, 1, 2].map(index => `${polesId}-${index}`)

  function inspection(ratings = {}) {
    const findings = CHECKLISTS.pole.map(item => ({ item, note: '', photos: [], rating: ratings[item] ?? 'ok' }))

    return { asset: assetRefOf(records, 'pole', poleIds[0]), findings, hazards: [], position: null, startedAt: 0 }
  }

  return {
    addLine,
    all: kind => [...(records.written.get(kind)?.byId.values() ?? [])],
    inspection,
    lineId,
    move: repairId => moveOn(records.get('repairs', repairId)),
    openRepair: () => `${run('inspector', 'submitInspection', inspection({ structure: 'critical' }))}-0r`,
    poleIds,
    records,
    rule: body => step('tlc', {}, setup => runRule(setup, body)),
    run
  }
}
