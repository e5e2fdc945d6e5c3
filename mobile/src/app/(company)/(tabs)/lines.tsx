export { LinesScreen as default } from '@features/Lines/LinesScreen'
