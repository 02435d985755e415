const fixedColors = {
  highlight: '#D9AC55',
  sos: '#B4513D',
  onSos: '#FFFFFF',
  // Text on highlight, mint and the GAD-7 band colors, which are light in every palette.
  ink: '#1C2B3A',
  mint: '#BFE0D3',
  thumb: '#FFFFFF',
  scrim: 'rgba(10,16,24,0.56)',
};

const light = {
  ...fixedColors,
  background: '#F7F4EE',
  surface: '#FFFFFF',
  surfaceVariant: '#ECE8E0',
  surfaceSelected: '#FFFFFF',
  outline: 'rgba(28,43,58,0.11)',
  outlineStrong: 'rgba(28,43,58,0.5)',
  textPrimary: '#1C2B3A',
  textSecondary: '#566474',
  primary: '#24384E',
  onPrimary: '#FFFFFF',
  gold: '#7D5F1F',
  goldContainer: '#F5E9CC',
  green: '#2F6F67',
  greenContainer: '#DDEBE5',
  red: '#A34632',
  redContainer: '#F7E1D8',
  purple: '#55537C',
  purpleContainer: '#E5E3F1',
};

const dark = {
  ...fixedColors,
  background: '#111A26',
  surface: '#1B2736',
  surfaceVariant: '#253346',
  surfaceSelected: '#3D4C61',
  outline: 'rgba(243,239,230,0.13)',
  outlineStrong: 'rgba(243,239,230,0.45)',
  textPrimary: '#F3EFE6',
  textSecondary: '#A9B4C2',
  primary: '#F3EFE6',
  onPrimary: '#16222F',
  gold: '#E5C37E',
  goldContainer: '#3A3526',
  green: '#8FCBBE',
  greenContainer: '#1D3838',
  red: '#F0A592',
  redContainer: '#3F2A2A',
  purple: '#BDB9E6',
  purpleContainer: '#2C2D4A',
};

// For screens that are dark in both themes. Its surfaces are translucent, to lie on a gradient.
const night = {
  ...dark,
  surface: 'rgba(243,239,230,0.08)',
  surfaceVariant: 'rgba(243,239,230,0.08)',
  surfaceSelected: 'rgba(243,239,230,0.18)',
  outline: 'rgba(243,239,230,0.14)',
  textSecondary: '#C3CCD7',
  gold: '#EED49B',
  goldContainer: 'rgba(229,195,126,0.14)',
  green: '#A9DCD1',
  greenContainer: 'rgba(143,203,190,0.14)',
  red: '#F8C6B9',
  redContainer: 'rgba(240,165,146,0.16)',
  purple: '#D5D2F3',
  purpleContainer: 'rgba(189,185,230,0.14)',
};

export const PALETTES = { light, dark, night };

export const GAD7_BAND_COLORS = {
  minimal: '#9CCBB4',
  mild: '#CBD79F',
  moderate: '#F0C977',
  severe: '#E8A488',
};

/** Props for LinearGradient. */
export const GRADIENTS = {
  sos: { colors: ['#101A2B', '#1B3247', '#23454F'], locations: [0, 0.6, 1] },
  navy: { colors: ['#16222F', '#2C4460'] },
};

export const FONTS = {
  heading: 'Fraunces_500Medium',
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.heading, fontSize: 42, lineHeight: 50 },
  title: { fontFamily: FONTS.heading, fontSize: 30, lineHeight: 36 },
  section: { fontFamily: FONTS.heading, fontSize: 21, lineHeight: 27 },
  cardTitle: { fontFamily: FONTS.heading, fontSize: 18, lineHeight: 24 },
  reading: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 27 },
  button: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 23 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
};

/**
 * Upper bounds for the system font scale. `cardTitle` and `section` keep those variants at least as
 * large as body text. `fixed` is for labels in controls that cannot grow.
 */
export const MAXIMUM_FONT_SCALES = {
  text: 2,
  cardTitle: 1.8,
  section: 1.7,
  heading: 1.4,
  control: 1.4,
  fixed: 1.15,
};

export const SPACING = { screen: 20, card: 18, gap: 14 };

export const RADII = { card: 24, field: 20, tile: 15, sheet: 30, pill: 999 };

export const SIZES = { touchTarget: 44, button: 56, sosLauncher: 62 };

export const SHADOWS = {
  raised: '0 6px 18px rgba(16,26,43,0.08)',
  sos: '0 6px 18px rgba(180,81,61,0.35)',
};
