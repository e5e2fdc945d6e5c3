import { defineLabels } from '../labels'

export const CHECKLISTS = {
  line: ['conductor', 'clearance', 'right_of_way'],
  pole: ['structure', 'crossarm', 'insulators', 'hardware', 'grounding', 'vegetation'],
  substation: ['fence', 'equipment', 'signage', 'vegetation']
} as const

export const HAZARD_TYPES = ['vegetation', 'encroachment', 'washout', 'damaged_structure', 'other'] as const

export type ChecklistItem = (typeof CHECKLISTS)[keyof typeof CHECKLISTS][number]
export type HazardType = (typeof HAZARD_TYPES)[number]

export const ITEM_LABELS = defineLabels<ChecklistItem | HazardType>({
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
})
