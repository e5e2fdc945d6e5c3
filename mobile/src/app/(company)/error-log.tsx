export { ErrorLogScreen as default } from '@features/Diagnostics/ErrorLogScreen'
