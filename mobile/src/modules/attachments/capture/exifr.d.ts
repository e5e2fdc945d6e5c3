// The lite build has no types of its own. The full one holds a dynamic import that Metro refuses.
declare module 'exifr/dist/lite.esm.js' {
  export { parse } from 'exifr'
}
