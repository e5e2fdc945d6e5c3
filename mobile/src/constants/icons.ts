import * as lucideIcons from './lucideIcons'

export const ICONS = { ...lucideIcons }
export type IconName = keyof typeof ICONS
