// Turns the rendered tree into Yoga's, with the styles that the real ScrollView.js, FlashList and bottom sheet add.

import { StyleSheet } from 'react-native'

import { applyStyle } from './styles'
import { textMeasure } from './text'

/** The library's stand-in draws no handle. */
const BOTTOM_SHEET = { bottom: 0, left: 0, paddingTop: 20, position: 'absolute', right: 0 }
/** The rig gives FlashList one height for every row. Here they follow each other, at their true heights. */
const IN_FLOW = { height: undefined, position: 'relative', top: undefined, width: undefined }

const nameOf = ({ type }) => (typeof type === 'string' ? type : (type.displayName ?? type.name ?? type.type?.name))
const isBehind = ({ props, type }) => type === 'RNSScreen' && (props['aria-hidden'] || props.activityState === 0)

function ownStyle(node, parent) {
  const style = StyleSheet.flatten(node.props.style) ?? {}
  const flexDirection = (node.type === 'RCTScrollView' ? node : parent?.node)?.props.horizontal ? 'row' : 'column'
  if (node.type === 'RCTScrollView') return { flexDirection, flexGrow: 1, flexShrink: 1, overflow: 'scroll', ...style }
  if (parent?.node.type === 'RCTScrollView') {
    return { flexDirection, ...StyleSheet.flatten(parent.node.props.contentContainerStyle) }
  }
  if (node.type === 'ActivityIndicator') {
    const side = node.props.size === 'large' ? 36 : 20

    return { height: side, width: side, ...style }
  }

  return style
}

/** One box for each native view. `owners` are the components whose first view it is. */
function boxesOf(node, parent, owners) {
  if (typeof node === 'string' || isBehind(node)) return []
  const isSheet = nameOf(node) === 'BottomSheet'
  if (typeof node.type !== 'string' && !isSheet) {
    return node.children.flatMap(child => boxesOf(child, parent, [...owners, node]))
  }
  const holdsRows = owners.some(owner => nameOf(owner) === 'ViewHolderCollection')
  const style = isSheet ? BOTTOM_SHEET : ownStyle(node, parent)
  if (style.display === 'none') return []
  const box = { holdsRows, isRow: !!parent?.holdsRows, node, order: style.top, owners, parent }
  box.style = holdsRows || box.isRow ? { ...style, ...IN_FLOW } : style
  box.children = node.type === 'Text' ? [] : node.children.flatMap(child => boxesOf(child, box, []))
  if (holdsRows) box.children.sort((one, other) => one.order - other.order)

  return [box]
}

/** Every box that is drawn, parents first, each with its `layout` within its parent. */
export function layOutBoxes(Yoga, root, { fontScale, height, scale, width }) {
  const config = Yoga.Config.create()
  config.setErrata(Yoga.ERRATA_ALL)
  config.setPointScaleFactor(scale)
  const all = []

  function build(box) {
    all.push(box)
    box.yoga = Yoga.Node.create(config)
    applyStyle(Yoga, box.yoga, box.style)
    if (['Text', 'TextInput'].includes(box.node.type))
      box.yoga.setMeasureFunc(textMeasure(box.node, box.style, fontScale))
    else box.children.forEach((child, index) => box.yoga.insertChild(build(child), index))

    return box.yoga
  }

  const window = Yoga.Node.create(config)
  boxesOf(root, null, []).forEach((box, index) => window.insertChild(build(box), index))
  window.calculateLayout(width, height)
  for (const box of all) {
    const { left: x, top: y, ...size } = box.yoga.getComputedLayout()
    box.layout = { height: size.height, width: size.width, x, y }
  }
  window.freeRecursive()
  config.free()

  return all
}
