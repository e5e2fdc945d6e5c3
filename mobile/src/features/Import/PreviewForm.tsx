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
import { useDerived } from '@modules/workspace/useRecords'
import type { Preview } from '@pli/domain/api/imports'
import {
  countChanges,
  differencesOf,
  planImport,
  type Decisions,
  type ImportPlan
} from '@pli/domain/assets/importing/planImport'
import { nameSchema } from '@pli/domain/schemas'
import { formatCount } from '@utils/formatCount'
import { parseDecimal } from '@utils/parseDecimal'
import { useCallback, useState, type ReactNode } from 'react'

import { PlanSummary } from './PlanSummary'
import { PreviewMap } from './PreviewMap'
import { TwinQuestion } from './TwinQuestion'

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

/** Until these have arrived, everything in the file would look new, and every pole free to move. */
const NEEDED = ['lines', 'poles', 'substations', 'repairs', 'hazards', 'inspections'] as const
const isAllLoaded = (records: LiveRecords) => NEEDED.every(kind => records.isLoaded(kind))
/** Questions are shown a few at a time. */
const OPEN_QUESTIONS = 5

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
  const [ticked, setTicked] = useState<Decisions['ticked']>(new Set())
  const [twins, setTwins] = useState<Decisions['twins']>({})
  const plan = useDerived(
    useCallback(
      (records: LiveRecords) => planImport(records, preview, { name: name.trim(), ticked, twins }),
      [preview, name, ticked, twins]
    )
  )
  const isLoaded = useDerived(isAllLoaded)

  const obstacle = preview.obstacle ?? plan.obstacle
  const questions = plan.lines.flatMap(line => line.twin ?? [])
  const open = questions.filter(twin => !twin.answer).slice(0, OPEN_QUESTIONS)
  const needsName = lines[0]?.name === null
  const unratedCount = plan.lines.filter(line => line.voltageKv === null).length
  const nameError = needsName ? nameSchema.safeParse(name).error?.issues[0]?.message : undefined
  const voltageError = unratedCount > 0 ? typedVoltageSchema.safeParse(voltage).error?.issues[0]?.message : undefined
  const count = lines.reduce((sum, line) => sum + line.poles.length, substations.length)
  const things = formatCount(count, kind === 'poles' ? 'pole' : 'substation')
  const badRows = formatCount(problemCount, rowWord.toLowerCase())
  const isIdle = !obstacle && countChanges(plan) === 0
  const hasTicks = differencesOf(plan).some(({ doubted, missing }) => doubted.length + missing.length > 0)

  function toggle(tick: string): void {
    const next = new Set(ticked)
    if (!next.delete(tick)) next.add(tick)
    setTicked(next)
  }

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
          {isCurrent && !obstacle && open.length > 0 && (
            <Notice
              icon="warning"
              kind="warning"
              message="The same line, or another circuit on these towers? Answer below."
            />
          )}
          {isCurrent && isIdle && hasTicks && (
            <Notice
              icon="warning"
              kind="warning"
              message="The file differs from what you have. Tick below what should change."
            />
          )}
          {isCurrent && isIdle && !hasTicks && (
            <Notice icon="check" kind="ok" message={`Nothing to change: you have the ${things} in this file.`} />
          )}
        </>
      }
      footer={
        <ButtonRow>
          {otherAction}
          <Button
            isBusy={isReading}
            isDisabled={!isCurrent || !isLoaded || !!obstacle || isIdle || open.length > 0}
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
      {questions
        .filter(twin => twin.answer || open.includes(twin))
        .map(twin => (
          <TwinQuestion key={twin.key} onAnswer={answer => setTwins({ ...twins, [twin.key]: answer })} twin={twin} />
        ))}
      {notes.map(note => (
        <Notice icon="info" key={note} message={note} />
      ))}
      {!preview.obstacle && problemCount > 0 && (
        <Notice
          icon="warning"
          kind="warning"
          message={`${badRows} will be left out. ${rowWord} ${problems[0]!.row}: ${problems[0]!.message}`}
        />
      )}
      {!preview.obstacle && <PreviewMap plan={plan} />}
      {!preview.obstacle && <PlanSummary onToggle={toggle} plan={plan} ticked={ticked} />}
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
