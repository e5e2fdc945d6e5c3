import { ListRow } from '@components/ListRow'
import type { Line } from '@pli/domain/assets/records'
import { router } from 'expo-router'

type LineLinkProps = { line: Line }

export function LineLink({ line: { id, name, voltageKv } }: LineLinkProps) {
  return <ListRow icon="line" onPress={() => router.push(`/line/${id}`)} title={name} value={`${voltageKv} kV`} />
}
