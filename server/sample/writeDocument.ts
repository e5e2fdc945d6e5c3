import { distanceM } from '@pli/domain/location/geo'
import { PDFDocument, rgb, StandardFonts } from 'pdf-lib'

import type { Corridor } from './territory'

const INK = rgb(0.16, 0.18, 0.24)
const COLUMNS = [56, 130, 230, 330]
const STRUCTURE = 'M60 0v260M0 30h120M60 65L25 30M60 65L95 30M5 30v28M38 30v28M115 30v28M10 230h100'

/** A one-page PDF of a line's structure list, with a drawing of its usual pole. */
export async function writeDocument({ name, poles, start, voltageKv }: Corridor): Promise<Buffer> {
  const pdf = await PDFDocument.create()
  const [plain, bold] = await Promise.all(
    [StandardFonts.Helvetica, StandardFonts.HelveticaBold].map(font => pdf.embedFont(font))
  )
  const page = pdf.addPage([612, 792])
  const write = (text: string, x: number, y: number, font = plain, size = 9) =>
    page.drawText(text, { color: INK, font, size, x, y })

  write(`${name} ${voltageKv} kV: structure list`, 56, 736, bold, 18)
  write('Sample data. Not for construction.', 56, 718)
  const rows = poles.map((pole, index) => [
    String(index + 1),
    pole.lat.toFixed(6),
    pole.lon.toFixed(6),
    distanceM(poles[index - 1] ?? start, pole).toFixed(0)
  ])
  for (const [row, cells] of [['Pole', 'Latitude', 'Longitude', 'Back span (m)'], ...rows].entries()) {
    cells.forEach((cell, column) => write(cell, COLUMNS[column]!, 690 - row * 13.5, row === 0 ? bold : plain))
  }
  page.drawSvgPath(STRUCTURE, { borderColor: INK, borderWidth: 2, x: 436, y: 690 })
  write('Tangent wood pole, 21 m', 444, 410)

  return Buffer.from(await pdf.save())
}
