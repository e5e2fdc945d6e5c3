export { ImportScreen as default } from '@features/Import/ImportScreen'
