export { CodeScreen as default } from '@features/Account/CodeScreen'
