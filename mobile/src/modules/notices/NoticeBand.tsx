import { Button } from '@components/Button'
import { ListRow } from '@components/ListRow'
import { Notice as Band } from '@components/Notice'
import { Section } from '@components/Section'
import { Sheet } from '@components/Sheet'
import type { LiveRecords } from '@database/liveRecords'
import { useAction } from '@hooks/useAction'
import { useNow } from '@hooks/useNow'
import { useNameOf } from '@modules/members/useNameOf'
import { useDerived } from '@modules/workspace/useRecords'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { LIMITS } from '@pli/domain/api/limits'
import type { Notice } from '@pli/domain/notices/records'
import { formatCount } from '@utils/formatCount'
import { formatMoment } from '@utils/formatTime'
import { router } from 'expo-router'
import { useCallback, useState } from 'react'

import { describeSubject, headlineOf } from './describeNotice'

const MOST_SUBJECTS = 20
/** The band does not scroll, and a line can quote a long note. */
const LONGEST_LINE = 160

function useLines(notice: Notice): string[] {
  const [nameOf, now] = [useNameOf(), useNow()]

  return useDerived(
    useCallback(
      (records: LiveRecords) =>
        notice.subjects
          .slice(0, MOST_SUBJECTS)
          .map(subject => describeSubject(subject, notice, { nameOf, now, records })),
      [nameOf, notice, now]
    )
  )
}

type NoticeRowsProps = { notice: Notice; onOpen: (repairId: string) => void }

function NoticeRows({ notice, onOpen }: NoticeRowsProps) {
  const { records } = useWorkspace()
  const [nameOf, now, lines] = [useNameOf(), useNow(), useLines(notice)]
  const more = notice.subjects.length - lines.length

  return (
    <Section title={headlineOf(notice, nameOf)}>
      {notice.subjects.slice(0, MOST_SUBJECTS).map(({ field = '', id }, index) => (
        <ListRow
          key={id + field}
          onPress={records.get('repairs', id) ? () => onOpen(id) : undefined}
          subtitle={formatMoment(notice.at, now)}
          title={lines[index]!}
        />
      ))}
      {more > 0 && <ListRow title={`And ${formatCount(more, 'other')}. Each has it on its timeline.`} />}
    </Section>
  )
}

type LatestProps = { notice: Notice; onPress: () => void; others: number }

function Latest({ notice, onPress, others }: LatestProps) {
  const [nameOf, lines] = [useNameOf(), useLines(notice)]
  const standing = lines.length === 1 && lines[0]!.length <= LONGEST_LINE ? lines[0] : 'See what stands now.'
  const message = [headlineOf(notice, nameOf), standing, others > 0 && `${formatCount(others, 'more message')}.`]

  return <Band icon="bell" kind="danger" message={message.filter(Boolean).join(' ')} onPress={onPress} />
}

/** What this user must be told. It stays, through restarts too, until they have read it and said so. */
export function NoticeBand() {
  const { issue, owner } = useWorkspace()
  const unseen = useDerived(
    useCallback(
      (records: LiveRecords) =>
        records
          .where('notices', 'userId', owner.userId)
          .filter(notice => !notice.seenAt)
          .sort((a, b) => b.at - a.at),
      [owner.userId]
    )
  )
  // One that arrives while the sheet is open is not dismissed with the others.
  const [open, setOpen] = useState<Notice[]>()
  const close = () => setOpen(undefined)
  const dismiss = useAction(async () => {
    await issue('dismissNotices', { noticeIds: open!.map(notice => notice.id) })
    close()
  })

  function openRepair(id: string): void {
    close()
    router.push({ params: { id }, pathname: '/repair/[id]' })
  }

  return (
    <>
      {unseen[0] && (
        <Latest
          notice={unseen[0]}
          onPress={() => setOpen(unseen.slice(0, LIMITS.commandsPerSync))}
          others={unseen.length - 1}
        />
      )}
      {open && (
        <Sheet footer={<Button label="Got it" onPress={dismiss.run} />} onClose={close} title="What changed">
          {open.map(notice => (
            <NoticeRows key={notice.id} notice={notice} onOpen={openRepair} />
          ))}
        </Sheet>
      )}
    </>
  )
}
