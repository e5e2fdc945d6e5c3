const GROUPED = new Intl.NumberFormat('en-US')

/** "1 pole", "1,204 poles". */
export function formatCount(count: number, one: string, many: string = `${one}s`): string {
  return `${GROUPED.format(count)} ${count === 1 ? one : many}`
}
