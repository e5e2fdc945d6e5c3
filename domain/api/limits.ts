export const MB = 1024 * 1024
export const GB = 1024 * MB

/** Limits that the app and the server both enforce. The app splits its own work to stay under them. */
export const LIMITS = {
  commandsPerSync: 2500,
  documentBytes: 25 * MB,
  dueDays: 3650,
  hazardsPerInspection: 20,
  inspectorsPerLine: 500,
  linesPerHazard: 50,
  nameLength: 200,
  noteLength: 5000,
  photoBytes: 15 * MB,
  photoPixels: 50_000_000,
  photosPerAttempt: 50,
  photosPerFinding: 10,
  poleNumberLength: 40,
  polesPerCommand: 1000,
  polesPerRevision: 5000,
  repairsPerCommand: 1000,
  syncBytes: 4 * MB,
  utilityIdLength: 100
} as const

/** For a company that the server's operator has not approved yet. Each write of a record counts, as its JSON. */
export const TRIAL_LIMITS = { fileBytes: GB, recordBytes: 100 * MB } as const

export const PURGE_AFTER_DAYS = 30

export function megabytes(bytes: number): string {
  return `${Math.round((bytes / MB) * 10) / 10} MB`
}
