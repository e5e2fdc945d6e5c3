import { Footer } from '@components/Screen/Footer'
import { Header } from '@components/Screen/Header'
import { Tile } from '@components/Tile'
import { useRecord } from '@modules/workspace/useRecords'
import { ScrollView } from 'react-native'

import { useShortcuts } from '../hooks/useShortcuts'
import { MissingRepair } from '../MissingRepair'
import { repairTitle } from '../utils/wording'
import { MainActions } from './MainActions'
import { RepairDetail } from '.'

type RepairPaneProps = { onOpen: (id: string | null) => void; repairId: string }

/** A repair beside the list. */
export function RepairPane({ onOpen, repairId }: RepairPaneProps) {
  const repair = useRecord('repairs', repairId)
  const close = () => onOpen(null)
  useShortcuts({ Escape: close })
  if (!repair) return <MissingRepair />

  return (
    <>
      <Header actions={<Tile icon="close" isBare label="Close repair" onPress={close} />} title={repairTitle(repair)} />
      <ScrollView keyboardShouldPersistTaps="handled">
        <RepairDetail onOpen={onOpen} repair={repair} />
      </ScrollView>
      <Footer>
        <MainActions onNext={onOpen} repair={repair} />
      </Footer>
    </>
  )
}
