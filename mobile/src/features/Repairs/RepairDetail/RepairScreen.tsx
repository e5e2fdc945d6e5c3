import { Screen } from '@components/Screen'
import { SyncBanner } from '@modules/workspace/SyncBanner'
import { useRecord } from '@modules/workspace/useRecords'
import { goBack } from '@utils/goBack'
import { router } from 'expo-router'

import { MissingRepair } from '../MissingRepair'
import { openRepairScreen } from '../utils/links'
import { repairTitle } from '../utils/wording'
import { MainActions } from './MainActions'
import { RepairDetail } from '.'

function leave(): void {
  goBack('/repairs')
}

function moveOnTo(id: string | null): void {
  if (id) router.setParams({ id })
  else leave()
}

type RepairScreenProps = { repairId: string }

export function RepairScreen({ repairId }: RepairScreenProps) {
  const repair = useRecord('repairs', repairId)

  return (
    <Screen
      banner={<SyncBanner />}
      footer={repair && <MainActions onNext={moveOnTo} repair={repair} />}
      onBack={leave}
      title={repair ? repairTitle(repair) : 'Repair'}
    >
      {repair ? <RepairDetail onOpen={openRepairScreen} repair={repair} /> : <MissingRepair />}
    </Screen>
  )
}
