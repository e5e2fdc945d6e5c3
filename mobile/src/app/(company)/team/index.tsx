export { MembersScreen as default } from '@features/Members/MembersScreen'
