// Measures text from the advance widths of the app's own fonts. Both systems break lines greedily, as this does.

import { join } from 'node:path'

import { StyleSheet } from 'react-native'

const fonts = new Map()

/** The widths of words, in ems, are kept with each font. Text with no font of the app's is measured as the medium one. */
function fontOf(family = 'PublicSans-Medium') {
  if (!fonts.has(family)) {
    const face = outsideJest.require('fontkit').openSync(join(__dirname, `../../assets/fonts/${family}.ttf`))
    fonts.set(family, { face, widths: new Map() })
  }

  return fonts.get(family)
}

function widthOf(word, { fontFamily, letterSpacing = 0, size }) {
  const { face, widths } = fontOf(fontFamily)
  if (!widths.has(word)) widths.set(word, face.layout(word).advanceWidth / face.unitsPerEm)

  return widths.get(word) * size + letterSpacing * word.length
}

/** The words of a text and of those nested in it, each with the spaces after it. */
function wordsOf(node, inherited, scale) {
  if (typeof node === 'string') {
    const style = { ...inherited, size: (inherited.fontSize ?? 14) * scale }

    return (node.match(/\n|[^\s-]*-|[^\s-]+ *|\s/g) ?? []).map(word => ({
      inked: widthOf(word.trimEnd(), style),
      isBreak: word === '\n',
      width: widthOf(word, style)
    }))
  }
  const style = typeof node.type === 'string' ? { ...inherited, ...StyleSheet.flatten(node.props.style) } : inherited

  return node.children.flatMap(child => wordsOf(child, style, scale))
}

function breakLines(words, room) {
  let [lines, used, widest] = [1, 0, 0]
  for (const { inked, isBreak, width } of words) {
    if (isBreak || (used > 0 && used + inked > room)) [lines, used] = [lines + 1, 0]
    // A word that is wider than the line is broken anywhere.
    if (inked > room) lines += Math.ceil(inked / Math.max(room, 1)) - 1
    widest = Math.max(widest, Math.min(used + inked, room))
    used += isBreak ? 0 : width
  }

  return { lines, widest }
}

/** Yoga's measure function for a Text or a TextInput. */
export function textMeasure(node, style, fontScale) {
  const { allowFontScaling = true, maxFontSizeMultiplier, multiline, numberOfLines, placeholder, value } = node.props
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1
  const isInput = node.type === 'TextInput'
  const words = wordsOf(isInput ? value || placeholder || '' : node, style, scale)
  const { ascent, descent, unitsPerEm } = fontOf(style.fontFamily).face
  const lineHeight = (style.lineHeight ?? ((style.fontSize ?? 14) * (ascent - descent)) / unitsPerEm) * scale
  const mostLines = isInput && !multiline ? 1 : numberOfLines || Infinity

  return room => {
    // Yoga's single-precision widths can come back a hair short.
    const { lines, widest } = breakLines(words, Number.isNaN(room) ? Infinity : room + 0.01)

    return { height: Math.min(lines, mostLines) * lineHeight, width: widest }
  }
}
