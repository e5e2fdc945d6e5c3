import type { ReactNode } from 'react'
import { create } from 'zustand'

export type LayerProps = {
  children: ReactNode
  label: string
  /** Called by Android's back key, a screen reader's escape gesture and the Escape key. */
  onClose: () => void
}

/** The open layers by id, the topmost last. It stays empty in a browser. */
export const useLayers = create<{ layers: ReadonlyMap<string, LayerProps> }>(() => ({ layers: new Map() }))

export function useHasLayer(): boolean {
  return useLayers(state => state.layers.size > 0)
}
