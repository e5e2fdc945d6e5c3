import type { Condition } from '@pli/domain/inspections/condition'

export const colors = {
  /** Holds 4.5:1 as text on white, and behind white text. */
  accent: '#2E75AB',
  accentBright: '#5697D2',
  /** Accent text on a tinted fill. */
  accentDeep: '#1B5380',
  critical: '#E1000F',
  dangerFill: '#FBD9DB',
  dangerText: '#9E2A0E',
  field: '#F7F7FA',
  hairline: '#CCCFD6',
  ink: '#282F3E',
  major: '#F78A69',
  minor: '#FAC11A',
  muted: '#565E6E',
  ok: '#016B49',
  okFill: '#D9F2E3',
  okPin: '#29B361',
  panel: '#E5E5EB',
  primary: '#3B4559',
  scrim: 'rgba(40, 47, 62, 0.55)',
  selected: '#EBF0F4',
  selectedStrong: '#D4E5F4',
  warningFill: '#FDF3C3',
  white: '#FFFFFF'
} as const

/** What the kit draws with on a light screen, and on a dark one (sign-up, permission steps, the photo viewer). */
export const tones = {
  dark: {
    accent: '#9CC8F0',
    danger: '#FFB3B0',
    field: colors.primary,
    ground: colors.ink,
    hairline: '#7B8394',
    muted: colors.hairline,
    ok: '#7FDCA5',
    onPrimary: colors.ink,
    pressed: colors.primary,
    primary: colors.white,
    text: colors.white
  },
  light: {
    accent: colors.accentDeep,
    danger: colors.dangerText,
    field: colors.field,
    ground: colors.white,
    hairline: colors.hairline,
    muted: colors.muted,
    ok: colors.ok,
    onPrimary: colors.white,
    pressed: colors.selected,
    primary: colors.primary,
    text: colors.ink
  }
} as const

export type Tone = keyof typeof tones

export const ratingColors: Record<Condition, { fill: string; pin: string; text: string }> = {
  closed: { fill: colors.panel, pin: '#0E7C8C', text: colors.ink },
  critical: { fill: colors.critical, pin: colors.critical, text: colors.white },
  major: { fill: colors.major, pin: colors.major, text: colors.ink },
  minor: { fill: colors.minor, pin: colors.minor, text: colors.ink },
  ok: { fill: colors.ok, pin: colors.okPin, text: colors.white },
  uninspected: { fill: colors.panel, pin: '#838A9A', text: colors.ink }
}

export const space = { lg: 16, md: 12, sm: 8, xl: 24, xs: 4, xxl: 32, xxs: 2 } as const

export const sizes = {
  /** The widest that a form or a column of text grows on a desk. */
  column: 760,
  dialog: 440,
  hairline: 1,
  icon: 20,
  iconLarge: 24,
  iconSmall: 16,
  rating: 56,
  sheet: 600,
  target: 48,
  thumbnail: 64,
  /** From this window width on, the tabs are a rail and lists sit beside their detail. */
  wide: 900
} as const

export const fonts = { bold: 'PublicSans-Bold', medium: 'PublicSans-Medium' } as const

export const typography = {
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 }
} as const
