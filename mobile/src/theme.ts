import { BRAND_COLORS } from '@alcove/shared/brand';

export const colors = {
  ...BRAND_COLORS,
  accentWash: '#3A2D18',
  /** Translucent, so that grid lines show through today's column. */
  accentTint: 'rgba(242, 169, 59, 0.05)',
  dangerWash: '#3A201F',
  /** The track of switches and sliders, and the outline of empty checkboxes. */
  control: '#6B7075',
  rim: 'rgba(255, 255, 255, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  fieldOnAccent: 'rgba(255, 255, 255, 0.45)',
  secondaryOnAccent: '#4F3508',
  dangerOnAccent: '#6B0F0A',
  media: '#000000',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = { xxs: 2, xs: 4, sm: 8, inset: 14, md: 16, lg: 24, xl: 32 } as const;
export const radii = { xs: 4, sm: 8, md: 12, lg: 16, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  row: 46,
  button: 50,
  floatingButton: 56,
  /** Bottom padding that lets a list scroll clear of the floating button. */
  floatingClearance: 96,
  smallIcon: 16,
  icon: 22,
  largeIcon: 28,
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 34, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 24, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.semibold, fontSize: 17 },
  body: { fontFamily: fonts.regular, fontSize: 16 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16 },
  callout: { fontFamily: fonts.regular, fontSize: 15 },
  calloutStrong: { fontFamily: fonts.semibold, fontSize: 15 },
  hint: { fontFamily: fonts.regular, fontSize: 13 },
  hintStrong: { fontFamily: fonts.semibold, fontSize: 13 },
  groupLabel: {
    fontFamily: fonts.semibold,
    fontSize: 13,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  blockTitle: { fontFamily: fonts.semibold, fontSize: 12 },
  blockTitleCompact: { fontFamily: fonts.semibold, fontSize: 11, letterSpacing: -0.35 },
  blockBadge: { fontFamily: fonts.bold, fontSize: 9 },
  footnote: { fontFamily: fonts.regular, fontSize: 11 },
} as const;

/** Caps on the system's text size: for text that reflows, and for text inside a fixed shape. */
export const maxFontScale = { flowing: 1.5, fixed: 1.1 } as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;
