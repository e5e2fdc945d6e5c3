import { readThermalTime } from '../readThermalTime'

function thermalJpeg(seconds) {
  const block = Buffer.alloc(1100)
  for (const [at, value] of [
    [20, 100],
    [24, 64],
    [28, 2],
    [96, 0x20 << 16],
    [108, 128]
  ])
    block.writeUInt32BE(value, at)
  block.writeUInt16LE(2, 128)
  block.writeUInt32LE(seconds, 128 + 0x384)
  const segment = part => [
    0xff,
    0xe1,
    (part.length + 10) >> 8,
    (part.length + 10) & 255,
    ...Buffer.from('FLIR\0\x01\0\x01'),
    ...part
  ]

  return Uint8Array.from([0xff, 0xd8, ...segment(block.subarray(0, 600)), ...segment(block.subarray(600)), 0xff, 0xda])
}

test('reads the time from a block that spans segments', () => {
  expect(readThermalTime(thermalJpeg(1_700_000_000))).toBe(1_700_000_000_000)
})

test('gives no time for an unset clock, another kind of file, or a file cut anywhere', () => {
  const jpeg = thermalJpeg(1_700_000_000)
  const files = [
    thermalJpeg(0),
    Buffer.from('not a photo'),
    ...Array.from({ length: 1000 }, (_, end) => jpeg.slice(0, end))
  ]

  expect(new Set(files.map(readThermalTime))).toEqual(new Set([null]))
})
