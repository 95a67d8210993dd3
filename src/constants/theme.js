/** Every colour, space, radius, size and type style of the app. LOOK.md explains their use. */

const lightColors = {
  transparent: 'transparent',
  brand: '#DC2626',
  brandDeep: '#B91C1C',
  brandShade: '#991B1B',
  brandOutline: 'rgba(255, 255, 255, 0.4)',
  onBrand: '#FFFFFF',
  primary: '#DC2626',
  link: '#B91C1C',
  linkTint: '#FEE2E2',
  linkHalo: 'rgba(254, 202, 202, 0.25)',
  charcoal: '#1F2937',
  selectedChip: '#1F2937',
  onSelectedChip: '#FFFFFF',
  onCharcoal: '#FFFFFF',
  onCharcoalSecondary: '#D1D5DB',
  onCharcoalLink: '#FCA5A5',
  page: '#F3F4F6',
  card: '#FFFFFF',
  fill: '#F3F4F6',
  raisedFill: '#FFFFFF',
  disabledFill: '#E5E7EB',
  tableHeader: '#F9FAFB',
  highlight: '#FFFBEB',
  divider: '#E5E7EB',
  outline: '#D1D5DB',
  text: '#111827',
  textSecondary: '#5B6472',
  backdrop: 'rgba(17, 24, 39, 0.6)',
  pressed: 'rgba(17, 24, 39, 0.1)',
  green: '#065F46',
  greenTint: '#D1FAE5',
  amber: '#92400E',
  amberTint: '#FEF3C7',
  blue: '#1E40AF',
  blueTint: '#DBEAFE',
  red: '#991B1B',
  redTint: '#FEE2E2',
  grey: '#4B5563',
  greyTint: '#EEF0F3',
  chartRed: '#DC2626',
  chartGreen: '#059669',
  chartAmber: '#D97706',
  chartSlate: '#64748B',
};

const darkColors = {
  ...lightColors,
  brand: '#991B1B',
  brandDeep: '#7F1D1D',
  brandShade: '#641717',
  link: '#FCA5A5',
  linkTint: '#451A1A',
  linkHalo: 'rgba(248, 113, 113, 0.08)',
  charcoal: '#2B374D',
  selectedChip: '#E5E7EB',
  onSelectedChip: '#111827',
  page: '#0B1120',
  card: '#172033',
  fill: '#222D42',
  raisedFill: '#46536B',
  disabledFill: '#1C263A',
  tableHeader: '#1C263A',
  highlight: '#2A2619',
  divider: '#2B374D',
  outline: '#46536B',
  text: '#F9FAFB',
  textSecondary: '#A3ADBD',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  pressed: 'rgba(255, 255, 255, 0.12)',
  green: '#6EE7B7',
  greenTint: '#0B3B2E',
  amber: '#FCD34D',
  amberTint: '#452B0A',
  blue: '#93C5FD',
  blueTint: '#172E5C',
  red: '#FCA5A5',
  redTint: '#451A1A',
  grey: '#D1D5DB',
  greyTint: '#2B374D',
  chartRed: '#F87171',
  chartGreen: '#34D399',
  chartAmber: '#FBBF24',
  chartSlate: '#94A3B8',
};

export const themes = {
  light: { isDark: false, colors: lightColors },
  dark: { isDark: true, colors: darkColors },
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 };

export const sizes = {
  border: 1,
  focusBorder: 2,
  touchTarget: 44,
  control: 48,
  header: 56,
  row: 68,
  chip: 34,
  avatar: 42,
  smallAvatar: 34,
  largeAvatar: 56,
  logo: 64,
  logoPattern: 320,
  bar: 8,
  chartBar: 18,
  chartNameColumn: '44%',
  halfColumn: '45%',
  tableDigit: 9.4,
  tableFigureColumn: 68,
  tableNameColumn: 96,
  salesChart: 156,
  chartLine: 2,
  chartDot: 4,
  figureTile: 80,
  figureTileWidth: 136,
  shortcut: 84,
  attainmentLabel: 96,
  textArea: 132,
  fieldColumn: 150,
  stepper: 168,
  tableColumn: 52,
  sheetHandle: 40,
  drawer: 316,
  narrowScreen: 375,
  illustration: 148,
  illustrationCore: 100,
  messageWidth: 300,
  actionWidth: 220,
  floatingButton: 56,
  floatingClearance: 88,
  keyboardClearance: 120,
  footerClearance: 72,
  headingClearance: 72,
};

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24, xl: 32, xxl: 44 };

export const opacities = { chartArea: 0.22, dimmed: 0.5, imperceptible: 0.01, pattern: 0.08 };

export const shadows = {
  card: '0 1px 2px rgba(17, 24, 39, 0.06)',
  raised: '0 1px 3px rgba(17, 24, 39, 0.16)',
  soft: '0 8px 24px rgba(17, 24, 39, 0.1)',
  floating: '0 6px 16px rgba(17, 24, 39, 0.24)',
};

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** The system's own monospaced typeface, for `Platform.select`. */
export const monospaceFonts = { ios: 'Menlo', default: 'monospace' };

const defineTextStyle = (fontFamily, fontSize, lineHeight, letterSpacing = 0) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

export const typography = {
  headline: defineTextStyle(fonts.bold, 32, 40, -0.6),
  figure: defineTextStyle(fonts.bold, 22, 28, -0.3),
  header: defineTextStyle(fonts.bold, 18, 24, -0.2),
  section: defineTextStyle(fonts.bold, 16, 22),
  button: defineTextStyle(fonts.semiBold, 16, 22),
  input: defineTextStyle(fonts.regular, 16, 22),
  title: defineTextStyle(fonts.semiBold, 15, 20),
  body: defineTextStyle(fonts.regular, 15, 22),
  label: defineTextStyle(fonts.semiBold, 13, 18),
  note: defineTextStyle(fonts.medium, 13, 18),
  secondary: defineTextStyle(fonts.regular, 13, 18),
  badge: defineTextStyle(fonts.semiBold, 12, 16),
  caption: defineTextStyle(fonts.regular, 12, 16),
};

/** The logo's size as a fraction of its tile's size. */
export const LOGO_SCALE = 0.64;

/** Text inside a fixed shape, such as an avatar or the header, grows at most this much with the text size. */
export const FIXED_SHAPE_FONT_SCALE = 1.3;

/** From this text size, a row puts its value under its title. */
export const STACKED_ROW_FONT_SCALE = 1.5;
