export { lineSchema } from './lines'
