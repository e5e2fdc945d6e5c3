import { Block } from '@components/Block'
import { Section } from '@components/Section'
import { Segments } from '@components/Segments'
import { Text } from '@components/Text'
import { useAction } from '@hooks/useAction'
import { useNow } from '@hooks/useNow'
import { setShiftTimer } from '@modules/location/tracking/switchTracking'
import { useTracking } from '@modules/location/tracking/tracking'
import { formatMoment } from '@utils/formatTime'

const CHOICES = [{ label: 'None', value: null }, ...[4, 8, 12].map(hours => ({ label: `${hours} h`, value: hours }))]

export function ShiftTimer() {
  const shift = useTracking(state => state.consent?.shift)
  const { run } = useAction(setShiftTimer)
  const now = useNow()

  return (
    <Section title="Shift timer">
      <Block>
        <Segments label="Shift timer" onChange={run} options={CHOICES} value={shift?.hours ?? null} />
        <Text color="muted" variant="caption">
          {shift
            ? `Tracking turns off and erases its pings ${formatMoment(shift.endsAt, now)}.`
            : 'Choose a time, and tracking turns itself off after your shift.'}
        </Text>
      </Block>
    </Section>
  )
}
