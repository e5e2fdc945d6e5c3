// Plays the part of the native views: tells the app its insets and its frames, answers its measuring, and scrolls.

import { fireEvent, screen } from '@testing-library/react-native'
import { ScrollView, View } from 'react-native'

import { happen } from '../clock'
import { raiseKeyboard } from '../surroundings'
import { layOutBoxes } from './boxes'
import { currentDevice } from './devices'
import { describeLayout } from './queries'

const MOST_PASSES = 10
const reported = new WeakMap()
const offsets = new WeakMap()
let loading

/** As `measureLayout` gives it, which takes no account of scrolling. */
function frameWithin(box, ancestor) {
  const frame = { ...box.layout }
  for (let above = box.parent; above && above !== ancestor; above = above.parent) {
    frame.x += above.layout.x
    frame.y += above.layout.y
  }

  return frame
}

function scroll({ children: [content], layout, node }, wanted) {
  const y = Math.max(0, Math.min(wanted, content.layout.height - layout.height))
  if (y === (offsets.get(node) ?? 0)) return
  offsets.set(node, y)
  const nativeEvent = { contentOffset: { x: 0, y }, contentSize: content.layout, layoutMeasurement: layout }
  node.props.onScroll?.({ nativeEvent })
}

/** React Native's Jest preset leaves these methods as empty mocks. */
function answerFrom(boxes) {
  const boxOf = instance => boxes.find(box => box.owners.some(owner => owner.instance === instance))

  ScrollView.prototype.getNativeScrollRef.mockReturnThis()
  ScrollView.prototype.scrollTo.mockImplementation(function ({ y = 0 }) {
    if (boxOf(this)) scroll(boxOf(this), y)
  })
  View.prototype.measureLayout.mockImplementation(function (ancestor, onSuccess) {
    if (!boxOf(this)) return
    const { height, width, x, y } = frameWithin(boxOf(this), boxOf(ancestor))
    onSuccess(x, y, width, height)
  })
}

/** Sends a native view's event, unless it would repeat the last one. Says whether it did. */
function report(node, handler, nativeEvent) {
  const news = JSON.stringify(nativeEvent)
  if (!node.props[handler] || reported.get(node) === news) return false
  reported.set(node, news)
  node.props[handler]({ nativeEvent, persist: () => undefined })

  return true
}

/** Lays the screen out until it holds still, and gives what can be asked about it. Call it again after a change. */
export async function layOut() {
  const Yoga = await (loading ??= outsideJest.require('yoga-layout/load').loadYoga())
  const device = currentDevice()
  const { height, insets, width } = device
  const [safeArea] = screen.UNSAFE_getAllByType('RNCSafeAreaProvider')
  await happen(() => report(safeArea, 'onInsetsChange', { frame: { height, width, x: 0, y: 0 }, insets }))

  for (let pass = 0; pass < MOST_PASSES; pass += 1) {
    const boxes = layOutBoxes(Yoga, screen.UNSAFE_root, device)
    answerFrom(boxes)
    const hasNews = await happen(() => {
      for (const box of boxes) if (offsets.has(box.node)) scroll(box, offsets.get(box.node))

      return boxes.filter(({ layout, node }) => report(node, 'onLayout', { layout })).length > 0
    })
    if (!hasNews) return describeLayout(boxes, offsets, device)
  }

  throw new Error('The layout never holds still.')
}

/** The user taps a field, and the device's keyboard rises. */
export async function focusField(label) {
  await layOut()
  await happen(() => fireEvent(screen.getByLabelText(label), 'focus'))
  await raiseKeyboard(currentDevice().keyboard)

  return layOut()
}
