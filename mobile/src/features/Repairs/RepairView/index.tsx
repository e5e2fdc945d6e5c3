import { Screen } from '@components/Screen'
import { colors, sizes } from '@constants/theme'
import { useIsWide } from '@hooks/useIsWide'
import { useCan } from '@modules/workspace/useWorkspace'
import { StyleSheet, View } from 'react-native'

import { useAddress } from '../hooks/useAddress'
import { useRepairFilter } from '../hooks/useRepairFilter'
import { RepairPane } from '../RepairDetail/RepairPane'
import { useColumns } from '../RepairTable/columns'
import { openRepairScreen } from '../utils/links'
import { IdlePane } from './IdlePane'
import { WorkList } from './WorkList'

/** The Repairs tab: the list alone on a phone, and beside the open repair on a desk. */
export function RepairView() {
  const isWide = useIsWide()
  const hasColumns = useColumns(false) !== null
  const hasTable = useCan('coordinateRepairs') && hasColumns
  const [filter, changeFilter] = useRepairFilter()
  const [openId, setOpenId] = useAddress(filter, changeFilter)

  return (
    <Screen isFullWidth isScrollable={false} isTab>
      <View style={styles.columns}>
        <View style={styles.list}>
          <WorkList
            filter={filter}
            onChange={changeFilter}
            onOpen={isWide ? setOpenId : openRepairScreen}
            openId={isWide ? openId : undefined}
          />
        </View>
        {isWide && (
          <View
            aria-label={openId ? 'Repair' : 'Overview'}
            role="region"
            style={[styles.pane, hasTable && styles.besideTable]}
          >
            {openId ? (
              <RepairPane key={openId} onOpen={setOpenId} repairId={openId} />
            ) : (
              <IdlePane filter={filter} onChange={changeFilter} />
            )}
          </View>
        )}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  besideTable: { flex: 0.48 },
  columns: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
  pane: { borderColor: colors.hairline, borderLeftWidth: sizes.hairline, flex: 1 }
})
