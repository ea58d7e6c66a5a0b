import type { TextStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export type SpacingName = keyof typeof spacing;

export const radii = { hero: 28, card: 20, tile: 14, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  pill: 36,
  tabBar: 60,
} as const;

/** Animation durations in milliseconds. */
export const durations = { press: 120, transition: 200, fill: 320 } as const;

export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;

export const textStyles = {
  gauge: { fontFamily: fonts.bold, fontSize: 52, lineHeight: 64 },
  hero: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 42 },
  title: { fontFamily: fonts.semiBold, fontSize: 24, lineHeight: 34 },
  reading: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 28 },
  section: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 21 },
  strong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 18 },
  axis: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof textStyles;
