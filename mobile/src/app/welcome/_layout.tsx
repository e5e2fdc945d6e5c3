export { AreaStack as default } from '@features/Shell/AreaStack'
