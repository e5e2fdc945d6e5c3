import type { Repair } from '@pli/domain/repairs/records'
import { router } from 'expo-router'

export function openRepairScreen(id: string): void {
  router.push({ params: { id }, pathname: '/repair/[id]' })
}

export function openFinishScreen(id: string): void {
  router.push({ params: { id }, pathname: '/repair/[id]/done' })
}

export function openReportScreen(id: string): void {
  router.push({ params: { id }, pathname: '/repair/[id]/report' })
}

export function openDirections({ assetId, assetType, id }: Repair): void {
  router.push({ params: { assetId, assetType, repairId: id }, pathname: '/directions' })
}
