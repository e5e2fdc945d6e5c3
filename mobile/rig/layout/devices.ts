import { phone } from '../phone'

const insets = (top, bottom, side = 0) => ({ bottom, left: side, right: side, top })

/** In points. Each keyboard is on the tall side, with its row of suggestions. */
export const DEVICES = {
  phone: { height: 844, insets: insets(47, 34), keyboard: 336, width: 390 },
  smallPhone: { height: 640, insets: insets(24, 24), keyboard: 300, width: 360 },
  tablet: { height: 1180, insets: insets(24, 20), keyboard: 340, width: 820 },
  tabletOnItsSide: { height: 820, insets: insets(24, 20), keyboard: 428, width: 1180 }
}

/** Call it before `openApp`. `fontScale` is the system's text size. */
export function chooseDevice(name, { fontScale = 1 } = {}) {
  phone.window = { ...phone.window, ...DEVICES[name], fontScale }
}

export function currentDevice() {
  return { ...DEVICES.phone, ...phone.window }
}
