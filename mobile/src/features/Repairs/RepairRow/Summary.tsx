import { Text } from '@components/Text'
import { sizes, space, typography } from '@constants/theme'
import { PhotoThumbnail } from '@modules/attachments/photos/PhotoThumbnail'
import type { Repair } from '@pli/domain/repairs/records'
import { isOverdue, isWithdrawn } from '@pli/domain/repairs/status'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { describeDue, joinFacts, repairTitle } from '../utils/wording'
import { DeliveryMark } from './DeliveryMark'
import { FLAG_LOOKS } from './rowWords'
import { StatusLine } from './StatusLine'
import { useRowFacts } from './useRowFacts'

const BODY_LINES = 3

type SummaryProps = { now: number; repair: Repair }

/** The body has the same height with a flag as without, so that a hold shows at once and moves no row. */
export function Summary({ now, repair }: SummaryProps) {
  const { dispatch, flag, line, who } = useRowFacts(repair, now)
  const { lineHeight } = typography.caption
  const minHeight = BODY_LINES * lineHeight * useWindowDimensions().fontScale
  const [photoId] = repair.photoIds
  const due = !isWithdrawn(repair) && describeDue(repair, now)

  return (
    <>
      <StatusLine now={now} remark={dispatch} repair={repair} />
      <Text variant="strong">{repairTitle(repair)}</Text>
      <View style={[styles.body, { minHeight }]}>
        {!!photoId && !flag && <PhotoThumbnail photoId={photoId} style={styles.photo} />}
        <View style={styles.facts}>
          {flag ? (
            <Text numberOfLines={BODY_LINES - 1} style={[styles.flag, FLAG_LOOKS[flag.kind]]} variant="caption">
              {flag.message}
            </Text>
          ) : (
            <>
              {repair.note !== '' && (
                <Text numberOfLines={1} variant="caption">
                  {repair.note}
                </Text>
              )}
              <Text color="muted" numberOfLines={1} variant="caption">
                {joinFacts(who, line)}
              </Text>
            </>
          )}
          <View style={styles.last}>
            <Text
              color={isOverdue(repair, now) ? 'danger' : 'muted'}
              numberOfLines={1}
              style={styles.due}
              variant="caption"
            >
              {flag ? joinFacts(due, who, line) : due}
            </Text>
            <DeliveryMark repair={repair} />
          </View>
        </View>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', gap: space.sm },
  due: { flex: 1, minWidth: '50%' },
  facts: { flex: 1 },
  flag: { paddingHorizontal: space.xs },
  last: { columnGap: space.sm, flexDirection: 'row', flexWrap: 'wrap' },
  photo: { height: sizes.rating, marginTop: space.xxs, width: sizes.rating }
})
