import { strToU8, zipSync } from 'fflate'

type Cell = string | number | null | { dateSerial: number } | { error: string } | { padded: number }

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"'
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships'

function cellXml(cell: Cell, address: string) {
  if (cell === null) return ''
  if (typeof cell === 'string') return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`
  if ('padded' in cell) return `<c r="${address}" s="2"><v>${cell.padded}</v></c>`

  return 'error' in cell
    ? `<c r="${address}" t="e"><v>${cell.error}</v></c>`
    : `<c r="${address}" s="1"><v>${cell.dateSerial}</v></c>`
}

/** A small XLSX file. A sheet called Chart is a chart sheet. */
export function workbook(sheets: Record<string, Cell[][]>, extraParts: Record<string, Uint8Array> = {}) {
  const names = Object.keys(sheets)
  const parts = {
    '[Content_Types].xml': '<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types"/>',
    '_rels/.rels': `<Relationships><Relationship Id="wb" Type="${RELATIONS}/officeDocument" Target="xl/workbook.xml"/></Relationships>`,
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${names.map((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="s${at}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="st" Type="${RELATIONS}/styles" Target="styles.xml"/>${names.map((name, at) => `<Relationship Id="s${at}" Type="${RELATIONS}/${name === 'Chart' ? 'chartsheet' : 'worksheet'}" Target="worksheets/sheet${at}.xml"/>`).join('')}</Relationships>`,
    'xl/styles.xml': `<styleSheet ${MAIN}><numFmts><numFmt numFmtId="164" formatCode="000"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(
      Object.values(sheets).map((rows, at) => {
        const data = rows.map(
          (cells, row) =>
            `<row r="${row + 1}">${cells.map((cell, column) => cellXml(cell, String.fromCharCode(65 + column) + (row + 1))).join('')}</row>`
        )

        return [
          `xl/worksheets/sheet${at}.xml`,
          `<worksheet ${MAIN}><sheetData>${data.join('')}</sheetData></worksheet>`
        ]
      })
    )
  }
  const files = Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]))

  return Buffer.from(zipSync({ ...files, ...extraParts }, { level: 1, mtime: '2020-01-01' }))
}
