import type { Encoding } from '@pli/domain/api/imports'
import iconv from 'iconv-lite'
import { expect, test } from 'vitest'

import { readImport } from '../readImport'

const NAMES: Record<Encoding, string[]> = {
  big5: ['台北一線', '龍潭輸電線'],
  cp850: ['Süd', 'Málaga', 'Línea Peñón', 'Mühlhausen-Göttingen', 'Großenhain', 'Camões', 'LÍNEA 1', 'LEÓN', 'Úbeda'],
  cp949: ['서울송전선', '신안성'],
  gbk: ['北京一线', '华东输电线'],
  macintosh: ['Süd', 'Línea Peñón', 'Ridge–Valley', 'Ligne Génissiat', 'Ría de Vigo', 'Mataró'],
  shift_jis: ['東京幹線', '新富士線', 'みなみ線'],
  'utf-8': ['Süd', 'Přeštice', '東京幹線'],
  'windows-874': ['สายส่งเชียงใหม่'],
  'windows-1250': ['Łódź–Płock', 'Kraków Wschód', 'Přeštice', 'Čebín–Říčany', 'Győr–Gönyű', 'Braşov', 'Gdańsk'],
  'windows-1251': ['Северная', 'ВЛ 110', 'Київ–Львів'],
  'windows-1252': ['Süd', 'Tromsø-Bodø', 'Rivière-du-Loup', 'Þjórsá'],
  'windows-1253': ['Αθήνα–Πάτρα', 'Γραμμή 1'],
  'windows-1254': ['İstanbul–Çorlu', 'Kırşehir Doğu'],
  'windows-1255': ['קו חיפה'],
  'windows-1256': ['خط الرياض'],
  'windows-1257': ['Rīga–Ķegums', 'Šiauliai–Klaipėda', 'Rīga', 'Ādaži', 'Jēkabpils', 'Klaipėda'],
  'windows-1258': ['Hoa Binh–Đông Anh']
}

function read(name: string, savedAs: string, rows: number, encoding?: Encoding) {
  const poles = Array.from({ length: rows }, (_, at) => `${name},110,${at + 1},${49 + at / 1e3},11.5`)

  return readImport(iconv.encode(['line,kv,number,lat,lon', ...poles].join('\r\n'), savedAs), { encoding })
}

test.each(Object.entries(NAMES))(
  '%s is read right or asked about, and read right once chosen',
  async (savedAs, names) => {
    for (const name of names) {
      for (const rows of [1, 5, 130]) {
        const { isLegacyText, lines, obstacle } = await read(name, savedAs, rows)
        if (obstacle)
          expect([isLegacyText, obstacle], name).toEqual([true, expect.stringContaining('Choose the encoding')])
        else expect(lines[0].name).toBe(name)
        expect(await read(name, savedAs, rows, savedAs)).toMatchObject({ lines: [{ name }], obstacle: null })
      }
    }
  }
)

test.each([
  'Überlandleitung Süd',
  'Bayreuth–Würgau',
  'Große Straße',
  'Línea Peñón',
  'Génissiat – Besançon',
  'São João',
  'Jyväskylä',
  'Smith’s Ferry–O’Hare'
])('%s needs no question in Windows-1252', async name => {
  expect(await read(name, 'windows-1252', 5)).toMatchObject({ lines: [{ name }], obstacle: null })
})

test('letters that are not imported need no question', async () => {
  const file = iconv.encode('number,lat,lon,note\n1,50.1,14.4,Přeštice za řekou', 'windows-1250')

  expect(await readImport(file, {})).toMatchObject({ lines: [{ poles: [['1', 50.1, 14.4]] }], obstacle: null })
})
