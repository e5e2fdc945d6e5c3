// Draws the app's icons into mobile/assets/images. Run it with `npx tsx scripts/drawIcons.ts` after changing the mark.
import { resolve } from 'node:path'

import { colors } from '../mobile/src/constants/theme'
import sharp from 'sharp'

type Picture = { ground?: string; isMonochrome?: boolean; markShare: number; size: number }

// Android crops an adaptive icon to its middle two thirds, and draws status-bar icons from their alpha alone.
const PICTURES: Record<string, Picture> = {
  'adaptive-foreground': { markShare: 0.5, size: 1024 },
  'adaptive-monochrome': { isMonochrome: true, markShare: 0.5, size: 1024 },
  favicon: { ground: colors.ink, markShare: 0.92, size: 96 },
  icon: { ground: colors.ink, markShare: 0.76, size: 1024 },
  notice: { isMonochrome: true, markShare: 1, size: 96 },
  splash: { markShare: 0.64, size: 1024 }
}

/** A lattice tower carrying two conductors, on a grid of 100. */
function draw({ ground, isMonochrome, markShare, size }: Picture): string {
  const [margin, side] = [50 - 50 / markShare, 100 / markShare]

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${margin} ${margin} ${side} ${side}">
    <rect x="${margin}" y="${margin}" width="${side}" height="${side}" fill="${ground ?? 'none'}"/>
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path stroke="${isMonochrome ? colors.white : colors.accentBright}" stroke-width="4"
        d="M29 35Q17 42 5 41M71 35Q83 42 95 41M21 54Q13 59 5 59M79 54Q87 59 95 59"/>
      <path stroke="${colors.white}" stroke-width="5"
        d="M29 92L41 44L44 25L50 8L56 25L59 44L71 92M29 34V25H71V34M21 53V44H79V53"/>
      <path stroke="${colors.white}" stroke-width="3.5" d="M41 44L64.5 66L29 92M59 44L35.5 66L71 92"/>
    </g>
  </svg>`
}

for (const [name, picture] of Object.entries(PICTURES)) {
  const file = resolve(import.meta.dirname, '../mobile/assets/images', `${name}.png`)
  const image = sharp(Buffer.from(draw(picture)))
  // The App Store refuses an icon with an alpha channel.
  await (picture.ground ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(file)
}
