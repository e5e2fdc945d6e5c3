export type MailItem = {
  companyId: string
  dueAt: number
  repairId: string
  /** When a process took it to send. The row stays, so that the same news is not queued again. */
  takenAt: number | null
  /** The assignment or attempt to tell its assignee of. Empty for a new critical repair. */
  turnId: string
  userId: string
}

export type MailTables = {
  /** Nothing from before `startedAt` is mailed, so an upgrade or a restore brings no flood. */
  mailEpochs: { epoch: string; startedAt: number }
  mailItems: MailItem
  mailOptOuts: { userId: string }
}
