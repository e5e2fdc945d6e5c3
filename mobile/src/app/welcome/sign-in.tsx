export { SignInScreen as default } from '@features/Account/SignInScreen'
