import type { Encoding } from '@pli/domain/api/imports'
import iconv from 'iconv-lite'
import { expect, test } from 'vitest'

import { readImport } from '../readImport'

const NAMES: Partial<Record<Encoding, string[]>> = {
  big5: ['台北一線', '龍潭輸電線'],
  cp850: ['Süd', 'Málaga', 'Línea Peñón', 'Mühlhausen-Göttingen', 'Großenhain', 'Camões', 'LÍNEA 1', 'LEÓN', 'Úbeda'],
  cp949: ['서울송전선', '신안성'],
  gbk: ['北京一线', '华东输电线'],
  macintosh: ['Süd', 'Línea Peñón', 'Ridge–Valley', 'Ligne Génissiat', 'Ría de Vigo', 'Mataró'],
  shift_jis: ['東京幹線', '新富士線', 'みなみ線'],
  'windows-874': ['สายส่งเชียงใหม่'],
  'windows-1250': ['Łódź–Płock', 'Kraków Wschód', 'Přeštice', 'Čebín–Říčany', 'Győr–Gönyű', 'Braşov', 'Gdańsk'],
  'windows-1251': ['Северная', 'ВЛ 110', 'Київ–Львів'],
  'windows-1252': ['Süd', 'Tromsø-Bodø', 'Rivière-du-Loup', 'Þjórsá'],
  'windows-1253': ['Αθήνα–Πάτρα', 'Γραμμή 1'],
  'windows-1254': ['İstanbul–Çorlu', 'Kırşehir Doğu'],
  'windows-1255': ['קו חיפה'],
  'windows-1256': ['خط الرياض'],
  'windows-1257': ['Sąlaukis', 'Rīga–Ķegums', 'Šiauliai–Klaipėda', 'Rīga', 'Ādaži', 'Jēkabpils', 'Klaipėda'],
  'windows-1258': ['Hoa Binh–Đông Anh']
}

function read(name: string, savedAs: string, encoding?: Encoding) {
  const poles = Array.from({ length: 3 }, (_, at) => `${name},110,${at + 1},${49 + at / 1e3},11.5`)

  return readImport(iconv.encode(['line,kv,number,lat,lon', ...poles].join('\r\n'), savedAs), { encoding })
}

test.each(Object.entries(NAMES))(
  '%s is asked about, with its names on show, and then read right',
  async (savedAs, names) => {
    for (const name of names) {
      expect(await read(name, savedAs)).toMatchObject({
        lines: [],
        obstacle: expect.stringContaining('Choose the encoding'),
        spellings: { [savedAs]: name }
      })
      expect(await read(name, savedAs, savedAs)).toMatchObject({ lines: [{ name }], obstacle: null })
    }
  }
)

test.each(['utf-8', 'utf-16'])('%s needs no question', async savedAs => {
  expect(await read('Přeštice 東京幹線', savedAs)).toMatchObject({
    lines: [{ name: 'Přeštice 東京幹線' }],
    obstacle: null
  })
})
