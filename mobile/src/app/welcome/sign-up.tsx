export { SignUpScreen as default } from '@features/Account/SignUpScreen'
