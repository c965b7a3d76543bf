const SHARED_PALETTE = {
  header: '#14202A',
  onHeaderMuted: '#A7B4BD',
  controlBorder: '#7C8891',
  action: '#FFC53D',
  actionEdge: '#DBA424',
  onAction: '#14202A',
  scrim: 'rgba(7, 12, 17, 0.66)',

  // Bands are flat colour areas under white text and line art.
  bandMax: '#B8482A',
  bandPower: '#6741BE',
  bandCapacity: '#2F7549',
  bandAccent: '#0E7490',
  bandProgress: '#35649F',
  bandHistory: '#7A5636',
  bandNeutral: '#4A5C6E',
  bandTweak: '#9A420B',
  onBand: '#FFFFFF',
  onBandFaint: 'rgba(255, 255, 255, 0.4)',
  onBandTrack: 'rgba(255, 255, 255, 0.18)',
  bandInset: 'rgba(0, 0, 0, 0.24)',

  timerPrepare: '#0E7490',
  timerHang: '#FFC53D',
  timerHangTrack: 'rgba(20, 32, 42, 0.18)',
  timerSetRest: '#14202A',
  timerSetRestRing: '#5CC4DE',
  timerPaused: '#4A5C6E',
};

export const PALETTES = {
  light: {
    ...SHARED_PALETTE,
    background: '#F4F1EA',
    surface: '#FFFFFF',
    surfaceMuted: '#EAE5DA',
    surfaceInverse: '#14202A',
    surfaceSelected: '#FFFFFF',
    illustration: '#EAE5DA',
    border: '#E0DACD',
    textPrimary: '#14202A',
    textSecondary: '#52606A',
    accent: '#0E7490',
    accentMuted: '#E3F2F5',
    onAccent: '#FFFFFF',
    success: '#12724F',
    successMuted: '#E2F3EA',
    warning: '#9A420B',
    warningMuted: '#FDEBDC',
    danger: '#B62D35',
    dangerMuted: '#FBE8E8',
    lineMax: '#B8482A',
    linePower: '#6741BE',
    lineCapacity: '#2F7549',
  },
  dark: {
    ...SHARED_PALETTE,
    background: '#0D151C',
    surface: '#1A2630',
    surfaceMuted: '#24333F',
    surfaceInverse: '#24333F',
    surfaceSelected: '#41566A',
    illustration: '#2C3C49',
    border: '#2C3C49',
    textPrimary: '#F4F1EA',
    textSecondary: '#A7B4BD',
    accent: '#5CC4DE',
    accentMuted: '#153844',
    onAccent: '#0D151C',
    success: '#5FD3A5',
    successMuted: '#15352B',
    warning: '#FFAB70',
    warningMuted: '#3D2716',
    danger: '#FF9196',
    dangerMuted: '#40201F',
    lineMax: '#F28C6C',
    linePower: '#B39AF5',
    lineCapacity: '#6CC98F',
  },
};

/** Palette keys for the text and the background of a tinted element. */
export const TONES = {
  accent: { foreground: 'accent', background: 'accentMuted' },
  success: { foreground: 'success', background: 'successMuted' },
  warning: { foreground: 'warning', background: 'warningMuted' },
  danger: { foreground: 'danger', background: 'dangerMuted' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  band: { foreground: 'onBand', background: 'bandInset' },
};

export const FONT_FAMILY = {
  display: 'BarlowCondensed_700Bold',
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
};

export const TEXT_STYLES = {
  numeral: { fontFamily: FONT_FAMILY.display, fontSize: 54, lineHeight: 62 },
  display: { fontFamily: FONT_FAMILY.display, fontSize: 38, lineHeight: 44 },
  title: { fontFamily: FONT_FAMILY.display, fontSize: 30, lineHeight: 35 },
  // The font's own line height: at this size Android 14 scales `lineHeight` much less than
  // `fontSize`, which would clip descenders.
  heading: { fontFamily: FONT_FAMILY.display, fontSize: 24, includeFontPadding: false },
  button: { fontFamily: FONT_FAMILY.extraBold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: FONT_FAMILY.medium, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: FONT_FAMILY.extraBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILY.medium, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: FONT_FAMILY.bold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONT_FAMILY.extraBold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
};

/** Text follows the system font scale up to 2. Display type is already large, so it grows less. */
export const MAX_FONT_SCALE = { numeral: 1.1, display: 1.2, title: 1.3, heading: 1.5, text: 2 };

export const RADIUS = { control: 14, card: 20, band: 28, pill: 999 };
export const SPACING = { page: 16, gap: 12, compact: 8 };
export const NARROW_SCREEN_WIDTH = 375;
export const TARGET_SIZE = { minimum: 48, mainAction: 60 };

export const ELEVATION = {
  card: '0 2px 6px rgba(20, 32, 42, 0.06)',
  band: '0 6px 16px rgba(20, 32, 42, 0.16)',
};
