import { Notice } from '@components/Notice'
import type { Trial } from '@pli/domain/api/accounts'
import { GB, megabytes, TRIAL_LIMITS } from '@pli/domain/api/limits'

type TrialNoticeProps = {
  /** Absent before the company is created. */
  trial?: Trial
}

export function TrialNotice({ trial }: TrialNoticeProps) {
  const files = `${TRIAL_LIMITS.fileBytes / GB} GB of photos and documents`
  const records = `${megabytes(TRIAL_LIMITS.recordBytes)} of records`
  const message = trial
    ? `On trial until whoever runs this server approves the company. Used: ${megabytes(trial.fileBytes)} of ${files}, and ${megabytes(trial.recordBytes)} of ${records}.`
    : `A new company is on trial until whoever runs this server approves it. Until then it can store ${files}, and ${records}.`

  return <Notice icon="info" message={message} />
}
