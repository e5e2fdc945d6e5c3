import Papa from 'papaparse'

/** Where numbers have a decimal comma, Excel expects semicolons between the columns. */
export type Separator = ',' | ';'

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff'

/** Papa Parse's own pattern misses a formula that runs over several lines. A number such as -77,5 is no formula. */
const FORMULA = /^(?!-\d+(,\d+)?$)[=+\-@\t\r]/

/** A table for a spreadsheet, in which users' text stays text. */
export function writeCsv(headings: string[], rows: readonly (readonly unknown[])[], separator: Separator): string {
  const cellOf = (value: unknown) =>
    typeof value === 'number' && separator === ';' ? String(value).replace('.', ',') : value
  const table = { data: rows.map(row => row.map(cellOf)), fields: headings }

  return BYTE_ORDER_MARK + Papa.unparse(table, { delimiter: separator, escapeFormulae: FORMULA })
}
