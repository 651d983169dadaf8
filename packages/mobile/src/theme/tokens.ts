// The design tokens. No colour is written outside this file, and every text
// colour has 7:1 contrast on the surfaces that it is used on.
export const SPACING = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const RADII = { s: 8, m: 12, l: 16, xl: 22, round: 999 } as const;
export const ICON_SIZES = { s: 20, m: 24, l: 52, xl: 140 } as const;
export const MIN_TOUCH_SIZE = 48;

/** The system font scales from which layouts stack, and display text steps down. */
export const FONT_SCALES = { large: 1.2, veryLarge: 1.5 } as const;

export const TYPE_SCALE = {
  figure: { fontSize: 72, lineHeight: 88, fontWeight: '800' },
  smallFigure: { fontSize: 40, lineHeight: 46, fontWeight: '800' },
  title: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  headline: { fontSize: 28, lineHeight: 35, fontWeight: '700' },
  heading: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  subheading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  bodyStrong: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 18, lineHeight: 25, fontWeight: '400' },
  detailStrong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  detail: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  tabStrong: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  tab: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  tabPill: { fontSize: 11, lineHeight: 15, fontWeight: '700' },
} as const;
export type TextVariant = keyof typeof TYPE_SCALE;

const LIGHT_COLORS = {
  ground: '#FCFCFC',
  card: '#FFFFFF',
  fill: '#F2F2F7',
  divider: '#E1E1E6',
  outline: '#76767B',
  shadow: '#0000000F',
  text: '#000000',
  secondaryText: '#48484C',
  action: '#0047B3',
  onAction: '#FFFFFF',
  danger: '#9E1710',
  success: '#0B5A24',
  banner: '#FFCC00',
  onBanner: '#000000',
  route: '#FFD60A',
};
export type ColorName = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorName, string>;

const DARK_COLORS: Palette = {
  ...LIGHT_COLORS,
  ground: '#1C1C1E',
  card: '#2C2C2E',
  fill: '#3A3A3C',
  divider: '#444447',
  outline: '#98989F',
  text: '#FFFFFF',
  secondaryText: '#D1D1D6',
  action: '#8CC2FF',
  onAction: '#000000',
  danger: '#FFA8A1',
  success: '#6BE08A',
};

/** Guidance is yellow on black in either appearance. */
export const PALETTES: Record<'light' | 'dark' | 'guidance', Palette> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
  guidance: {
    ...DARK_COLORS,
    ground: '#000000',
    card: DARK_COLORS.ground,
    fill: DARK_COLORS.card,
  },
};
