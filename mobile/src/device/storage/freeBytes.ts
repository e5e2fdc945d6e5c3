import { Paths } from 'expo-file-system'

export async function freeBytes(): Promise<number> {
  return Paths.availableDiskSpace
}
