import type { ChecklistItem } from '@pli/domain/inspections/checklists'
import type { Severity } from '@pli/domain/inspections/ratings'

type Wording = Record<Severity, string> & { fixed: string; redo: string }

/** What inspectors write at each severity, what the crew writes when done, and why a coordinator sends it back. */
export const DEFECTS = {
  conductor: {
    critical: 'Several outer strands broken and unwinding mid-span',
    fixed: 'Fitted a full-tension repair sleeve',
    major: 'Two broken strands beside the suspension clamp',
    minor: 'Vibration damper has slipped a little',
    redo: 'Sleeve is not shown from the damaged side'
  },
  crossarm: {
    critical: 'Split at the through bolt, east side',
    fixed: 'Replaced arm and both braces',
    major: 'Deep crack along the top face, holding water',
    minor: 'Weathered, with light surface cracks',
    redo: 'Old brace was reused; fit a new one'
  },
  fence: {
    critical: 'Mesh cut open, yard can be entered',
    fixed: 'New mesh panel laced in and bonded',
    major: 'Mesh torn at the bottom rail, north side',
    minor: 'Gate drags on the gravel',
    redo: 'New panel is not bonded to the ground grid'
  },
  grounding: {
    critical: 'Ground wire stolen up to head height',
    fixed: 'Spliced in copper-clad wire and fitted a guard',
    major: 'Ground wire cut above the rod',
    minor: 'Two staples missing from the ground wire',
    redo: 'Add the resistance reading to the note'
  },
  hardware: {
    critical: 'Brace bolt gone, brace hanging free',
    fixed: 'New bolt, washer and lock nut; all bolts tightened',
    major: 'Brace has worked loose from the arm',
    minor: 'Surface rust on the through bolts',
    redo: 'Lock nut is missing in the photo'
  },
  insulators: {
    critical: 'Three discs shattered, flash marks on the string',
    fixed: 'Replaced the whole string',
    major: 'Broken discs on the outer phase',
    minor: 'Bird droppings on the top discs',
    redo: 'Photo does not show the new string'
  },
  structure: {
    critical: 'Sounds hollow around a large woodpecker cavity',
    fixed: 'Cavities filled and pole wrapped in steel mesh',
    major: 'Woodpecker holes below the crossarm',
    minor: 'Pole tag faded',
    redo: 'Lower cavity is still open'
  },
  vegetation: {
    critical: 'Tree touching the outer phase, leaves scorched',
    fixed: 'Felled and chipped, stumps treated',
    major: 'Trees within 2 m of the outer phase',
    minor: 'Brush growing around the base',
    redo: 'The leaning maple is still standing'
  }
} satisfies Partial<Record<ChecklistItem, Wording>>

export type DefectItem = keyof typeof DEFECTS
