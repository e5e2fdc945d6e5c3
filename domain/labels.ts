import type { ChecklistItem, HazardType } from './checklists'
import type { Rating } from './ratings'
import type { AssetRef, HoldReason, RepairStatus } from './records'
import type { Role } from './rights'

export const ITEM_LABELS: Record<ChecklistItem | HazardType, string> = {
  clearance: 'Clearance',
  conductor: 'Conductor',
  crossarm: 'Crossarm',
  damaged_structure: 'Damaged structure',
  encroachment: 'Encroachment',
  equipment: 'Equipment',
  fence: 'Fence',
  grounding: 'Grounding',
  hardware: 'Hardware',
  insulators: 'Insulators',
  other: 'Other',
  right_of_way: 'Right-of-way',
  signage: 'Signage',
  structure: 'Structure',
  vegetation: 'Vegetation',
  washout: 'Washout'
}

export const RATING_LABELS: Record<Rating, string> = { critical: 'Critical', major: 'Major', minor: 'Minor', ok: 'OK' }

export const STATUS_LABELS: Record<RepairStatus, string> = {
  assigned: 'Assigned',
  done: 'Done',
  in_progress: 'In progress',
  open: 'Open',
  verified: 'Verified'
}

export const ROLE_LABELS: Record<Role, string> = {
  contractor: 'Contractor',
  inspector: 'Inspector',
  lineman: 'Lineman',
  tlc: 'Coordinator (TLC)'
}

export const HOLD_LABELS: Record<HoldReason, string> = {
  access: 'Access',
  outage: 'Outage',
  parts: 'Parts',
  weather: 'Weather'
}

export function assetLabel({ assetName, assetType }: Pick<AssetRef, 'assetName' | 'assetType'>): string {
  return assetType === 'pole' ? `Pole ${assetName}` : assetName
}
