/** Drops NUL, which PostgreSQL refuses, and mends half an emoji, which UTF-8 cannot hold. */
export function storableText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(/[\ud800-\udfff]/gu, '\ufffd')
    .trim()
}

/** The form in which searches compare text: no case, no accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
}
