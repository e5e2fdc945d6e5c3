import { recordsInMemory } from './recordsInMemory'

const line = (name, id = 'a') => ({ id, name })
const namesOf = (records, kind) =>
  records
    .all(kind)
    .map(record => record.name)
    .join()

it('runs a query again only after a kind that it read has changed', () => {
  const { pull, records } = recordsInMemory({ lines: [line('Ridge')] })
  let runs = 0
  const read = records.derive(() => `${namesOf(records, 'lines')} ${++runs}`)

  expect([read(), read()]).toEqual(['Ridge 1', 'Ridge 1'])
  pull({ poles: [{ id: 'p' }] })
  expect(read()).toBe('Ridge 1')
  pull({ lines: [line('Valley')] })
  pull({ poles: [{ id: 'q' }] })
  expect(read()).toBe('Valley 2')
})

it('follows a kind that is first read on a later run', () => {
  const { pull, records } = recordsInMemory({ lines: [line('Ridge')], substations: [{ id: 's', name: 'North' }] })
  const read = records.derive(() => {
    const { endSubstationId } = records.get('lines', 'a')

    return endSubstationId && records.get('substations', endSubstationId).name
  })

  expect(read()).toBeUndefined()
  pull({ lines: [{ ...line('Ridge'), endSubstationId: 's' }] })
  expect(read()).toBe('North')
  pull({ substations: [{ id: 's', name: 'South' }] })
  expect(read()).toBe('South')
})

it.each([false, true])('follows the kinds of a query inside it (already read: %s), and its own after that', isRead => {
  const { pull, records } = recordsInMemory({ lines: [line('Ridge')], members: [{ id: 'm', name: 'Ana' }] })
  const inner = records.derive(() => namesOf(records, 'lines'))
  const outer = records.derive(() => `${inner()} ${namesOf(records, 'members')}`)
  if (isRead) inner()

  expect(outer()).toBe('Ridge Ana')
  pull({ lines: [line('Valley')] })
  expect(outer()).toBe('Valley Ana')
  pull({ members: [{ id: 'm', name: 'Bo' }] })
  expect(outer()).toBe('Valley Bo')
})

it('keeps the identity of an equal list', () => {
  const { pull, records } = recordsInMemory({ lines: [line('Ridge')] })
  const read = records.derive(() => records.where('lines', 'name', 'Ridge'))
  const before = read()

  pull({ lines: [line('Valley', 'b')] })
  expect(read()).toBe(before)
  pull({ lines: [line('Ridge', 'b')] })
  expect(read()).toHaveLength(2)
})

it('patches with the one change since, and runs the query after a missed change or a declined patch', () => {
  const { pull, records } = recordsInMemory({ lines: [line('Ridge')] })
  const read = records.derive(
    () => `ran: ${namesOf(records, 'lines')}`,
    changes => (changes.get('lines').has('a') ? `patched: ${[...changes.keys()].join()}` : undefined)
  )
  read()

  pull({ lines: [line('Valley')], poles: [{ id: 'p' }] })
  expect(read()).toBe('patched: lines')
  pull({ lines: [line('Mill')] })
  pull({ lines: [line('Quarry')] })
  expect(read()).toBe('ran: Quarry')
  pull({ lines: [line('Lake', 'b')] })
  expect(read()).toBe('ran: Quarry,Lake')
})

it('follows a kind that only a patch has read', () => {
  const { pull, records } = recordsInMemory({ lines: [line('Ridge')], members: [{ id: 'm', name: 'Ana' }] })
  const read = records.derive(
    () => namesOf(records, 'lines'),
    () => namesOf(records, 'members')
  )
  read()

  pull({ lines: [line('Valley')] })
  expect(read()).toBe('Ana')
  pull({ members: [{ id: 'm', name: 'Bo' }] })
  expect(read()).toBe('Bo')
})
