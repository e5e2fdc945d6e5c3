import { AssetScreen } from '@features/Assets'
import { Redirect, useLocalSearchParams } from 'expo-router'

export default function AssetRoute() {
  const { id, type } = useLocalSearchParams<{ id: string; type: string }>()
  if (type === 'line') return <Redirect href={`/line/${id}`} />

  return <AssetScreen assetId={id} assetType={type === 'substation' ? type : 'pole'} />
}
