import { ListRow } from '@components/ListRow'
import type { Substation } from '@pli/domain/records'
import { router } from 'expo-router'

import { AssetStatus } from './AssetStatus'

type SubstationRowProps = { substation: Substation; subtitle?: string }

export function SubstationRow({ substation: { address, id, lat, lon, name }, subtitle }: SubstationRowProps) {
  return (
    <ListRow
      icon="substation"
      onPress={() => router.push(`/asset/substation/${id}`)}
      subtitle={subtitle ?? address ?? `${lat.toFixed(5)}, ${lon.toFixed(5)}`}
      title={name}
      trailing={<AssetStatus assetId={id} />}
    />
  )
}
