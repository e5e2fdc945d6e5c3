export { JoinScreen as default } from '@features/Account/JoinScreen'
