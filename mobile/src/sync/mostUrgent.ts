import type { ConfirmedRecords } from '@database/confirmedRecords'
import type { UnsentFile } from '@database/uploads'
import { RATINGS, type Rating } from '@pli/domain/inspections/ratings'

/** The parts of a command's input that tie a photo to a severity. */
type Evidence = {
  findings?: Evidence[]
  hazards?: Evidence[]
  photos?: { id: string }[]
  rating?: Rating
  repairId?: string
  severity?: Rating
}

/** The rating of the finding, hazard or repair that a photo shows. A document counts as OK. */
function ratingOf(confirmed: ConfirmedRecords, { entry, id }: UnsentFile): Rating {
  const input = entry.command.input as Evidence
  const parts = [input, ...(input.findings ?? []), ...(input.hazards ?? [])]
  const shown = parts.find(part => part.photos?.some(photo => photo.id === id))
  const repair = shown?.repairId ? confirmed.get('repairs', shown.repairId) : undefined

  return shown?.rating ?? shown?.severity ?? repair?.severity ?? 'ok'
}

/** The first of the worst, since a moment of signal may carry only one. */
export function mostUrgent(confirmed: ConfirmedRecords, files: readonly UnsentFile[]): UnsentFile | undefined {
  const ranks = files.map(file => RATINGS.indexOf(ratingOf(confirmed, file)))

  return files[ranks.indexOf(Math.max(...ranks))]
}
