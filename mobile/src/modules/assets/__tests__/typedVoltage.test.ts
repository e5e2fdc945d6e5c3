import { typedVoltageSchema } from '../typedVoltage'

test.each([
  ['1200', 1200],
  ['34,5', 34.5],
  ['4.16', 4.16]
])('%s is read as %d kV', (text, kv) => {
  expect(typedVoltageSchema.parse(text)).toBe(kv)
})

test('a comma that may be either separator is refused', () => {
  expect(typedVoltageSchema.safeParse('1,200').error.issues[0].message).toMatch(/Leave out the comma/)
})
