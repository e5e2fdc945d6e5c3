/** One build of the phone app serves any company's server. */
export const CAN_CHOOSE_SERVER: boolean = true
