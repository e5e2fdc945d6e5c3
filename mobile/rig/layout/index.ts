export { chooseDevice, DEVICES } from './devices'
export { focusField, layOut } from './layOut'
