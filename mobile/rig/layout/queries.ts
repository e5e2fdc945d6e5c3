import { isHiddenFromAccessibility } from '@testing-library/react-native'

import { phone } from '../phone'

const TARGET = 48
/** Frames are rounded to pixels. */
const SLACK = 0.5

function overlap(one, other) {
  const [x, y] = [Math.max(one.x, other.x), Math.max(one.y, other.y)]
  const right = Math.min(one.x + one.width, other.x + other.width)
  const bottom = Math.min(one.y + one.height, other.y + other.height)

  return { height: Math.max(0, bottom - y), width: Math.max(0, right - x), x, y }
}

const ancestorsOf = box => (box.parent ? [box.parent, ...ancestorsOf(box.parent)] : [])
const textOf = node => (typeof node === 'string' ? node : node.children.map(textOf).join(' '))
const describe = ({ layout, node }) =>
  `${node.props.accessibilityLabel ?? node.props['aria-label'] ?? textOf(node)}: ${Math.round(layout.width)} × ${Math.round(layout.height)}`

/** Questions about one laid-out screen. Elements are those of Testing Library's queries, and frames are in the window. */
export function describeLayout(boxes, offsets, { height, insets, width }) {
  const covered = Math.max(insets.bottom, phone.keyboardHeight)
  const clear = {
    height: height - insets.top - covered,
    width: width - insets.left - insets.right,
    x: insets.left,
    y: insets.top
  }
  for (const box of boxes) {
    const { clip = clear, frame = { x: 0, y: 0 }, node, style } = box.parent ?? {}
    box.frame = { ...box.layout, x: frame.x + box.layout.x, y: frame.y + box.layout.y - (offsets.get(node) ?? 0) }
    box.clip = ['hidden', 'scroll'].includes(style?.overflow) ? overlap(clip, frame) : clip
    box.seen = overlap(box.clip, box.frame)
  }
  const reachable = () =>
    boxes.filter(({ node }) => typeof node.type === 'string' && !isHiddenFromAccessibility(node, { cache }))
  const cache = new WeakMap()

  function boxOf(element) {
    const box = boxes.find(({ node, owners }) => node === element || owners.includes(element))
    if (!box) throw new Error(`"${textOf(element)}" is not drawn.`)

    return box
  }

  return {
    frameOf: element => boxOf(element).frame,
    /** Whether all of it shows: clear of the system's bars and the keyboard, and not scrolled or cut off. */
    isInView(element) {
      const { frame, seen } = boxOf(element)

      return frame.height > 0 && seen.height > frame.height - SLACK && seen.width > frame.width - SLACK
    },
    /** How many rows of the screen's long list show. One that is cut off counts as a fraction. */
    rowsInView: () =>
      reachable()
        .filter(({ frame, isRow }) => isRow && frame.height > 0)
        .reduce((rows, { frame, seen }) => rows + seen.height / frame.height, 0),
    /** Whatever can be pressed or typed into and is under 48 points either way. */
    smallTargets: () =>
      reachable()
        .filter(({ node }) => node.type === 'TextInput' || node.props.onClick)
        .filter(({ frame }) => Math.min(frame.height, frame.width) < TARGET - SLACK)
        .map(describe),
    /** Text and controls that reach out of the view around them, outside a scroller. */
    spills: () =>
      reachable()
        .filter(({ node, style }) => (node.type === 'Text' || node.props.onClick) && style.position !== 'absolute')
        .filter(
          ({ layout, parent }) =>
            layout.x + layout.width > parent.layout.width + 1 || layout.y + layout.height > parent.layout.height + 1
        )
        .filter(({ style }) => !(style.marginRight < 0))
        .map(describe),
    /** With the keyboard up, ScrollView.js spends a tap on lowering it, unless each scroller above says otherwise. */
    takesFirstTap: element =>
      ancestorsOf(boxOf(element))
        .filter(({ node }) => node.type === 'RCTScrollView')
        .every(({ node }) => ['always', 'handled'].includes(node.props.keyboardShouldPersistTaps))
  }
}
