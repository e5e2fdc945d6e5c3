import { ChoiceMark } from './ChoiceMark'
import { ListRow, type ListRowProps } from './ListRow'

type ChoiceRowProps = Omit<ListRowProps, 'onPress'> & {
  isChecked: boolean
  kind?: 'checkbox' | 'radio'
  onPress: () => void
}

export function ChoiceRow({ isChecked, kind = 'checkbox', leading, ...row }: ChoiceRowProps) {
  return (
    <ListRow
      {...row}
      aria-checked={isChecked}
      hasChevron={false}
      isSelected={isChecked}
      leading={
        <>
          <ChoiceMark isChecked={isChecked} kind={kind} />
          {leading}
        </>
      }
      role={kind}
    />
  )
}
