/** The browser build talks only to the server that it came from. */
export const CAN_CHOOSE_SERVER: boolean = false
