/** The number that would follow: 13 after 12 or 12A, AC-100 after AC-099. Empty if there is no telling. */
export function nextPoleNumber(last: string | undefined): string {
  if (last === undefined) return '1'
  const [, prefix, digits] = /^(.*?)(\d{1,15})[a-z]?$/i.exec(last) ?? []

  return digits ? prefix + String(Number(digits) + 1).padStart(digits.length, '0') : ''
}
