/** Enough to read a bolt's marking, and small enough that a week of photos leaves over one bar of signal. */
const PHOTO_EDGE = 2560
export const PHOTO_QUALITY = 0.8

/** A JPEG that lasts until it is released. */
export type TemporaryJpeg = { release(): void; uri: string }

export function fitPhoto({ height, width }: { height: number; width: number }) {
  const scale = Math.min(1, PHOTO_EDGE / Math.max(height, width))

  return { height: Math.max(1, Math.round(height * scale)), width: Math.max(1, Math.round(width * scale)) }
}
