import type { Line } from '@pli/domain/records'
import { router } from 'expo-router'

import { ListRow } from './ListRow'

type LineLinkProps = { line: Line }

export function LineLink({ line: { id, name, voltageKv } }: LineLinkProps) {
  return <ListRow icon="line" onPress={() => router.push(`/line/${id}`)} title={name} value={`${voltageKv} kV`} />
}
