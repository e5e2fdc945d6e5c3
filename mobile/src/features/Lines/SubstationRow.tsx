import { ListRow } from '@components/ListRow'
import { formatCoordinates } from '@modules/location/formatCoordinates'
import type { Substation } from '@pli/domain/assets/records'
import { router } from 'expo-router'

import { AssetStatus } from './AssetStatus'

type SubstationRowProps = { substation: Substation; subtitle?: string }

export function SubstationRow({ substation: { address, id, lat, lon, name }, subtitle }: SubstationRowProps) {
  return (
    <ListRow
      icon="substation"
      onPress={() => router.push(`/asset/substation/${id}`)}
      subtitle={subtitle ?? address ?? formatCoordinates({ lat, lon })}
      title={name}
      trailing={<AssetStatus assetId={id} />}
    />
  )
}
