export { DOCUMENT_TYPES } from './documents'
