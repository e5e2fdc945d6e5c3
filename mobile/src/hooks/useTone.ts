import { tones, type Tone } from '@constants/theme'
import { createContext, useContext } from 'react'

export const ToneContext = createContext<Tone>('light')

export type TextColor = 'accent' | 'danger' | 'muted' | 'ok' | 'text'

/** The colours that suit the surface on which the caller is drawn. */
export function useTone() {
  return tones[useContext(ToneContext)]
}
