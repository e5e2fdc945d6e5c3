import { expect, it } from 'vitest'

import { foldText } from '../text'

it.each([
  ['Crête', 'crete'],
  ['Cre\u0302te', 'CRÊTE'],
  ['ŁÓDŹ', 'lodz'],
  ['Ørsted', 'orsted'],
  ['İzmir', 'izmir'],
  ['Mỹ Đình', 'my dinh'],
  ['Αθήνα', 'αθηνα'],
  ['Орёл', 'орел'],
  ['ガス', 'カ\u3099ス']
])('takes %s for %s', (stored, typed) => {
  expect(foldText(stored)).toBe(foldText(typed))
})

it('keeps the letters of other scripts', () => {
  expect(foldText('東京 Αθήνα–Омск 7')).toBe('東京 αθηνα–омск 7')
})
