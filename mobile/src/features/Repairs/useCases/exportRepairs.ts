import { exportFile } from '@device/exportFile'
import type { Repair } from '@pli/domain/repairs/records'
import type { Records } from '@pli/domain/sync/records'
import dayjs from 'dayjs'

import { repairsCsv } from '../utils/repairsCsv'

export function exportRepairs(records: Records, repairs: readonly Repair[]): Promise<void> {
  return exportFile(`repairs-${dayjs().format('YYYY-MM-DD')}.csv`, 'text/csv', repairsCsv(records, repairs))
}
