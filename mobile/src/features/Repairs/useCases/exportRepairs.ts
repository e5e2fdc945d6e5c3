import { exportFile } from '@device/exportFile'
import type { Records, Repair } from '@pli/domain/records'
import dayjs from 'dayjs'

import { repairsCsv } from '../utils/repairsCsv'

export function exportRepairs(records: Records, repairs: readonly Repair[]): Promise<void> {
  return exportFile(`repairs-${dayjs().format('YYYY-MM-DD')}.csv`, 'text/csv', repairsCsv(records, repairs))
}
