import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { ListRow } from '@components/ListRow'
import { Notice } from '@components/Notice'
import { askToConfirm } from '@components/Overlays/overlays'
import { Screen } from '@components/Screen'
import { Section } from '@components/Section'
import { TextField } from '@components/TextField'
import type { LiveRecords } from '@database/liveRecords'
import { typedVoltageSchema } from '@modules/assets/typedVoltage'
import { useDerived, useIsLoaded } from '@modules/workspace/useRecords'
import type { Preview } from '@pli/domain/api/imports'
import { nameSchema } from '@pli/domain/schemas'
import { formatCount } from '@utils/formatCount'
import { parseDecimal } from '@utils/parseDecimal'
import { useCallback, useState, type ReactNode } from 'react'

import { PlanSummary } from './PlanSummary'
import { PreviewMap } from './PreviewMap'
import { countChanges, planImport, type ImportPlan } from './useCases/planImport'

/** What the user types for a file that lacks it. */
export type Answers = { name: string; voltage: string }

type PreviewFormProps = {
  answers: Answers
  banner: ReactNode
  /** The choice of columns. */
  children: ReactNode
  fileName: string
  /** The preview answers the columns that are shown. */
  isCurrent: boolean
  isReading: boolean
  kindChoice: ReactNode
  onAnswer: (answers: Answers) => void
  onConfirm: (plan: ImportPlan, givenKv: number) => void
  otherAction: ReactNode
  preview: Preview
}

export function PreviewForm({
  answers,
  banner,
  children,
  fileName,
  isCurrent,
  isReading,
  kindChoice,
  onAnswer,
  onConfirm,
  otherAction,
  preview
}: PreviewFormProps) {
  const { kind, lines, notes, problemCount, problems, rowWord, substations } = preview
  const { name, voltage } = answers
  const [isChecked, setIsChecked] = useState(false)
  const plan = useDerived(
    useCallback((records: LiveRecords) => planImport(records, preview, name.trim()), [preview, name])
  )
  // Until the company's assets have arrived, everything in the file would look new.
  const isLoaded = [useIsLoaded('lines'), useIsLoaded('poles'), useIsLoaded('substations')].every(Boolean)

  const obstacle = preview.obstacle ?? plan.obstacle
  const needsName = lines[0]?.name === null
  const unratedCount = plan.lines.filter(line => line.voltageKv === null).length
  const nameError = needsName ? nameSchema.safeParse(name).error?.issues[0]?.message : undefined
  const voltageError = unratedCount > 0 ? typedVoltageSchema.safeParse(voltage).error?.issues[0]?.message : undefined
  const count = lines.reduce((sum, line) => sum + line.poles.length, substations.length)
  const things = formatCount(count, kind === 'poles' ? 'pole' : 'substation')
  const badRows = formatCount(problemCount, rowWord.toLowerCase())
  const isUpToDate = !obstacle && countChanges(plan) === 0

  async function confirm(): Promise<void> {
    setIsChecked(true)
    if (nameError || voltageError) return
    const question = {
      confirmLabel: 'Import the rest',
      message: 'You can correct the file and import it again later. That adds what is missing and duplicates nothing.',
      title: `Leave out ${badRows}?`
    }
    if (problemCount === 0 || (await askToConfirm(question))) onConfirm(plan, parseDecimal(voltage))
  }

  return (
    <Screen
      banner={
        <>
          {banner}
          {!isLoaded && <Notice message="Your company's assets are still arriving. You can import once they have." />}
          {isCurrent && !!obstacle && <Notice icon="warning" kind="danger" message={obstacle} />}
          {isCurrent && isUpToDate && (
            <Notice icon="check" kind="ok" message={`Nothing to change: you have the ${things} in this file.`} />
          )}
        </>
      }
      footer={
        <ButtonRow>
          {otherAction}
          <Button
            isBusy={isReading}
            isDisabled={!isCurrent || !isLoaded || !!obstacle || isUpToDate}
            isWide
            label={obstacle ? 'Import' : `Import ${things}`}
            onPress={() => void confirm()}
          />
        </ButtonRow>
      }
      subtitle={fileName}
      title="Import"
    >
      <Block>
        {kindChoice}
        {!preview.obstacle && needsName && (
          <TextField
            error={isChecked ? nameError : undefined}
            hint="The file names no line. The name of one of your lines updates it."
            label="Line name"
            onChangeText={text => onAnswer({ name: text, voltage })}
            value={name}
          />
        )}
        {!preview.obstacle && unratedCount > 0 && (
          <TextField
            error={isChecked ? voltageError : undefined}
            hint={
              unratedCount > 1
                ? `For the ${unratedCount} new lines that have none in the file.`
                : 'The file gives none.'
            }
            inputMode="decimal"
            label="Voltage (kV)"
            onChangeText={text => onAnswer({ name, voltage: text })}
            value={voltage}
          />
        )}
      </Block>
      {notes.map(note => (
        <Notice icon="info" key={note} message={note} />
      ))}
      {!preview.obstacle && problemCount > 0 && (
        <Notice
          icon="warning"
          kind="warning"
          message={`${badRows} cannot be read and will be left out. See the list below.`}
        />
      )}
      {!preview.obstacle && <PreviewMap preview={preview} />}
      {!preview.obstacle && <PlanSummary plan={plan} />}
      {children}
      {problemCount > 0 && (
        <Section title={`${badRows} to correct`}>
          {problems.map(({ message, row }, index) => (
            <ListRow key={index} subtitle={message} title={`${rowWord} ${row}`} />
          ))}
          {problemCount > problems.length && <ListRow title={`And ${problemCount - problems.length} more`} />}
        </Section>
      )}
    </Screen>
  )
}
