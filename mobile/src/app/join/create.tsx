export { NewCompanyScreen as default } from '@features/Account/NewCompanyScreen'
