import removeAccents from 'remove-accents'

const NOT_ASCII = /[\u0080-\uffff]+/g
const ACCENTS = /[\u0300-\u036f]/g

/** Drops NUL, which PostgreSQL refuses, and mends half an emoji, which UTF-8 cannot hold. */
export function storableText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(/[\ud800-\udfff]/gu, '\ufffd')
    .trim()
}

/**
 * The form in which searches compare text: no case, no accents. The library knows Latin letters, also "ø" and "ł", but
 * not Greek ones or an accent that is stored apart from its letter. Only what it leaves is given to `normalize`, which
 * is slow on Android.
 */
export function foldText(text: string): string {
  return removeAccents(text.toLowerCase()).replace(NOT_ASCII, rest => rest.normalize('NFD').replace(ACCENTS, ''))
}
