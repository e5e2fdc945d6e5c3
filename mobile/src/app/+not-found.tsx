export { NotFound as default } from '@features/Shell/NotFound'
