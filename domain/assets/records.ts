import { DELETABLE, PLACE, type Deletable, type FieldsOf } from '../sync/fields'

export const ASSET_TYPES = ['line', 'pole', 'substation'] as const

export type AssetType = (typeof ASSET_TYPES)[number]

/** The asset that a piece of evidence is about, named so that it still reads after the asset is purged. */
export type AssetRef = {
  assetId: string
  assetLat: number | null
  assetLon: number | null
  /** A pole's number, or a line's or substation's name. */
  assetName: string
  assetType: AssetType
  /** Null for a substation. */
  lineId: string | null
  lineName: string | null
}

export const ASSET_REF = {
  assetId: 'text',
  assetLat: 'real',
  assetLon: 'real',
  assetName: 'text',
  assetType: 'text',
  lineId: 'text',
  lineName: 'text'
} as const

/** How to get there: the gate, the key, the landowner. */
type Access = { accessNote?: string | null }

/** The utility's own id for the asset, which outlasts any renumbering. */
type Registered = { utilityId?: string | null }

export type Line = Deletable &
  Access & {
    createdBy: string
    endSubstationId: string | null
    inspectorIds: string[]
    name: string
    startSubstationId: string | null
    updatedAt: number
    voltageKv: number
  }

export const LINE_FIELDS = {
  ...DELETABLE,
  accessNote: 'text',
  createdBy: 'text',
  endSubstationId: 'text',
  inspectorIds: 'json',
  name: 'text',
  startSubstationId: 'text',
  updatedAt: 'integer',
  voltageKv: 'real'
} as const satisfies FieldsOf<Line>

export type Pole = Deletable &
  Access &
  Registered & {
    address: string | null
    lat: number
    lineId: string
    lon: number
    number: string
    /** Sorts the poles along their line. */
    position: string
  }

export const POLE_FIELDS = {
  ...DELETABLE,
  ...PLACE,
  accessNote: 'text',
  address: 'text',
  lineId: 'text',
  number: 'text',
  position: 'text',
  utilityId: 'text'
} as const satisfies FieldsOf<Pole>

export type Substation = Deletable &
  Access &
  Registered & { address: string | null; lat: number; lon: number; name: string }

export const SUBSTATION_FIELDS = {
  ...DELETABLE,
  ...PLACE,
  accessNote: 'text',
  address: 'text',
  name: 'text',
  utilityId: 'text'
} as const satisfies FieldsOf<Substation>
