/** Props that let the space bar press a control of any role. The phone's system does this by itself. */
export const SPACE_KEY_PROPS = {}
