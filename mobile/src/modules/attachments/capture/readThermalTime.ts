import { SECOND } from '@pli/domain/time'

const START_OF_SCAN = 0xffda
const FLIR_TAG = 0x464c4952
const SEGMENT_HEADER = 12
const CAMERA_INFO = 0x20
const ENTRY_BYTES = 32
const TIME_OFFSET = 0x384

/** The camera's own data, which is spread over the JPEG's segments that are tagged "FLIR". */
function flirBlock(jpeg: Uint8Array): DataView {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.length)
  const block = new Uint8Array(jpeg.length)
  let length = 0
  for (let start = 2; view.getUint8(start) === 0xff && view.getUint16(start) !== START_OF_SCAN;) {
    const end = start + 2 + view.getUint16(start + 2)
    if (view.getUint32(start + 4) === FLIR_TAG) {
      const part = jpeg.subarray(start + SEGMENT_HEADER, end)
      block.set(part, length)
      length += part.length
    }
    start = end
  }

  return new DataView(block.buffer, 0, length)
}

/**
 * FLIR's thermal cameras, which inspectors use to find hot joints, may write no EXIF time. They keep it in a record of
 * their own, as ExifTool documents. Null for any other file.
 */
export function readThermalTime(jpeg: Uint8Array): number | null {
  try {
    const block = flirBlock(jpeg)
    // The format's version is between 100 and 199, which tells the byte order.
    const isLittle = block.getUint32(20) > 199
    for (let index = 0; index < block.getUint32(28, isLittle); index++) {
      const entry = block.getUint32(24, isLittle) + index * ENTRY_BYTES
      if (block.getUint16(entry, isLittle) !== CAMERA_INFO) continue
      const record = block.getUint32(entry + 12, isLittle)

      // Each record has its own byte order, and starts with a 2 to show it.
      return block.getUint32(record + TIME_OFFSET, block.getUint16(record, true) === 2) * SECOND || null
    }
  } catch {
    // A read past the end: the block is absent or cut short.
  }

  return null
}
