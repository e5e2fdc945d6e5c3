export { WelcomeScreen as default } from '@features/Account/Welcome'
