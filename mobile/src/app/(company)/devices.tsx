export { DevicesScreen as default } from '@features/Account/DevicesScreen'
