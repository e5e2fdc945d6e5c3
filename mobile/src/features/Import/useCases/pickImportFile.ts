import { readFileBytes } from '@device/files/readFileBytes'
import { sizeOfPicked } from '@device/files/sizeOfPicked'
import { newId } from '@device/randomId'
import { checkImportSize } from '@pli/domain/api/imports'
import { getDocumentAsync } from 'expo-document-picker'

export type ImportFile = { bytes: Uint8Array; id: string; name: string }

/** Any type can be picked, since phones know none for GeoJSON or KML. The server goes by the content. */
export async function pickImportFile(): Promise<ImportFile | undefined> {
  const [picked] = (await getDocumentAsync({ base64: false })).assets ?? []
  if (!picked) return undefined
  checkImportSize(sizeOfPicked(picked))

  return { bytes: await readFileBytes(picked.uri), id: newId(), name: picked.name }
}
