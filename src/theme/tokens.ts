export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32, page: 48 } as const;

export const radii = { tile: 12, control: 14, card: 20, sheet: 28, pill: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_SIZE = 44;

export const shadows = {
  card: '0 1px 4px rgba(15, 23, 42, 0.1)',
  floating: '0 6px 20px rgba(15, 23, 42, 0.2)',
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
  paper: 'Tinos_400Regular',
  paperBold: 'Tinos_700Bold',
  paperItalic: 'Tinos_400Regular_Italic',
  paperBoldItalic: 'Tinos_700Bold_Italic',
} as const;

export const typography = {
  figure: { fontFamily: fonts.heavy, fontSize: 34, lineHeight: 42, letterSpacing: -0.6 },
  display: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  title: { fontFamily: fonts.heavy, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.heavy, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} as const;
