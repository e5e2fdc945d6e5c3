import sharp from 'sharp'

import type { DefectItem } from '../defects'
import { createRandom } from '../random'
import { landscape } from './landscape'
import { pole } from './pole'
import { substation } from './substation'

/** What the camera frames: the left, top and width of a part of the scene. */
const FRAMES: Record<DefectItem, [number, number, number]> = {
  conductor: [720, 215, 240],
  crossarm: [480, 90, 400],
  fence: [220, 330, 760],
  grounding: [470, 665, 280],
  hardware: [430, 150, 420],
  insulators: [675, 160, 230],
  structure: [455, 285, 290],
  vegetation: [130, 70, 1060]
}

/** A JPEG of a defect as found, or from the same spot after its repair. */
export function drawPicture(item: DefectItem, isRepaired: boolean): Promise<Buffer> {
  const [left, top, width] = FRAMES[item]
  const random = createRandom(left + Number(isRepaired))
  const condition = isRepaired ? { fixed: item, found: null } : { fixed: null, found: item }
  const scene = landscape(random) + (item === 'fence' ? substation(isRepaired) : pole(random, condition))
  const frame = `width="960" height="720" viewBox="${left} ${top} ${width} ${width * 0.75}"`

  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${frame}>${scene}</svg>`))
    .jpeg({ quality: 82 })
    .toBuffer()
}
