import { Text } from '@components/Text'
import { space } from '@constants/theme'
import type { OutboxEntry } from '@database/outbox'
import { PhotoStrip } from '@modules/attachments/photos/PhotoStrip'
import { formatCoordinates } from '@modules/location/formatCoordinates'
import { ITEM_LABELS } from '@pli/domain/inspections/checklists'
import { RATING_LABELS } from '@pli/domain/inspections/ratings'
import type { Point } from '@pli/domain/location/geo'
import { formatDay } from '@utils/formatTime'
import { StyleSheet, View } from 'react-native'

type Fields = Record<string, unknown>

const asTyped = (text: unknown) => String(text)
const quoted = (text: unknown) => `“${String(text)}”`
const labelIn = (labels: Record<string, string>) => (value: unknown) => labels[String(value)]
const coordinates = (point: unknown) => formatCoordinates(point as Point)

/** The fields that people enter, in the order in which they are shown. The same name means the same in every command. */
const ENTERED: [field: string, format: (value: unknown) => string | undefined][] = [
  ['number', number => `Pole ${String(number)}`],
  ['name', asTyped],
  ['title', asTyped],
  ['voltageKv', voltage => `${String(voltage)} kV`],
  ['item', labelIn(ITEM_LABELS)],
  ['type', labelIn(ITEM_LABELS)],
  ['rating', labelIn(RATING_LABELS)],
  ['severity', labelIn(RATING_LABELS)],
  ['place', coordinates],
  ['position', coordinates],
  ['address', asTyped],
  ['dueAt', dueAt => `Due ${formatDay(Number(dueAt), Date.now())}`],
  ...['accessNote', 'description', 'instructions', 'note', 'reason'].map((field): [string, typeof quoted] => [
    field,
    quoted
  ])
]

/** One line for the input, and one for each pole, finding or hazard in it. */
function linesOf(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) return []
  const { photos: _, ...fields } = value as Fields
  const line = ENTERED.flatMap(([field, format]) => (fields[field] ? (format(fields[field]) ?? []) : [])).join(' · ')

  return [line, ...Object.values(fields).flatMap(linesOf)].filter(Boolean)
}

function describeInput(input: unknown): string {
  try {
    return linesOf(input).join('\n')
  } catch {
    // From another release, in a shape that this one does not know.
    return JSON.stringify(input)
  }
}

type RefusedContentProps = { entry: OutboxEntry }

/** What was entered in a refused change, so that it can be read and copied whatever becomes of the change. */
export function RefusedContent({ entry: { attachments, command } }: RefusedContentProps) {
  const text = describeInput(command.input)
  const photoIds = attachments.flatMap(file => (file.kind === 'photos' ? file.id : []))

  return (
    <View style={styles.content}>
      {text !== '' && (
        <Text selectable variant="caption">
          {text}
        </Text>
      )}
      <PhotoStrip label="Refused change" photoIds={photoIds} />
    </View>
  )
}

const styles = StyleSheet.create({ content: { gap: space.sm } })
