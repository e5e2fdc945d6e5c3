import { ChoiceRow } from '@components/ChoiceRow'
import { Section } from '@components/Section'
import type { Twin, TwinAnswer } from '@pli/domain/assets/importing/planImport'

type TwinQuestionProps = { onAnswer: (answer: TwinAnswer) => void; twin: Twin }

export function TwinQuestion({ onAnswer, twin: { answer, fileName, line } }: TwinQuestionProps) {
  const options: [TwinAnswer, string, string][] = [
    ['file-name', 'The same line, renamed', `It becomes ${fileName}, with its history.`],
    ['stored-name', 'The same line', `It stays ${line.name}.`],
    ['another', 'Another circuit on these towers', `${fileName} is added as a line of its own.`]
  ]

  return (
    <Section empty={`${fileName} stands on the towers of ${line.name}.`} title="Which line is this?">
      {options.map(([value, title, subtitle]) => (
        <ChoiceRow
          isChecked={value === answer}
          key={value}
          kind="radio"
          onPress={() => onAnswer(value)}
          subtitle={subtitle}
          title={title}
        />
      ))}
    </Section>
  )
}
