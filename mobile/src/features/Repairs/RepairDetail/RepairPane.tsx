import { Footer } from '@components/Screen/Footer'
import { Header } from '@components/Screen/Header'
import { ScrollArea } from '@components/ScrollArea'
import { Tile } from '@components/Tile'
import { useRecord } from '@modules/workspace/useRecords'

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
      <ScrollArea>
        <RepairDetail onOpen={onOpen} repair={repair} />
      </ScrollArea>
      <Footer>
        <MainActions onNext={onOpen} repair={repair} />
      </Footer>
    </>
  )
}
