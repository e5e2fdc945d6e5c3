import { DELETABLE, integer, json, optional, real, text, type Editable, type RecordFrom } from '../sync/fields'

export const ASSET_TYPES = ['line', 'pole', 'substation'] as const

export type AssetType = (typeof ASSET_TYPES)[number]

/** The asset that a piece of evidence is about, named so that it still reads after the asset is purged. */
export const ASSET_REF = {
  assetId: text(),
  assetLat: real<number | null>(),
  assetLon: real<number | null>(),
  /** A pole's number, or a line's or substation's name. */
  assetName: text(),
  assetType: text<AssetType>(),
  /** Null for a substation. */
  lineId: text<string | null>(),
  lineName: text<string | null>()
}
export type AssetRef = RecordFrom<typeof ASSET_REF>

/** How to get there: the gate, the key, the landowner. */
const ACCESS = { accessNote: optional(text()) }

/** The utility's own id for the asset, which outlasts any renumbering. */
const REGISTERED = { utilityId: optional(text()) }

export const LINE_FIELDS = {
  ...DELETABLE,
  ...ACCESS,
  createdBy: text(),
  endSubstationId: text<string | null>(),
  inspectorIds: json<string[]>(),
  name: text(),
  startSubstationId: text<string | null>(),
  updatedAt: integer(),
  voltageKv: real()
}
export type Line = RecordFrom<typeof LINE_FIELDS> & Editable

export const POLE_FIELDS = {
  ...DELETABLE,
  ...ACCESS,
  ...REGISTERED,
  address: text<string | null>(),
  lat: real(),
  lineId: text(),
  lon: real(),
  number: text(),
  /** Sorts the poles along their line. */
  position: text()
}
export type Pole = RecordFrom<typeof POLE_FIELDS> & Editable

export const SUBSTATION_FIELDS = {
  ...DELETABLE,
  ...ACCESS,
  ...REGISTERED,
  address: text<string | null>(),
  lat: real(),
  lon: real(),
  name: text()
}
export type Substation = RecordFrom<typeof SUBSTATION_FIELDS> & Editable
