export const colors = {
  background: '#fff5f7',
  surface: '#ffffff',
  primary: '#ae1541',
  onPrimary: '#ffffff',
  primaryText: '#9b1137',
  primarySoft: '#ffe8ee',
  primaryBorder: '#ffc2d2',
  accent: '#ef4d73',
  accentSoft: '#f3d9e0',
  idealText: '#43309e',
  idealSoft: '#efe9ff',
  idealBorder: '#cfc2ff',
  text: '#1f1a24',
  textMuted: '#4b4453',
  neutral: '#f4eff2',
  track: '#f2e4e9',
  divider: '#eee3e8',
  outline: '#8a8291',
  success: '#14583a',
  successSoft: '#e2f5ea',
  warning: '#6b3f00',
  warningSoft: '#fff1d6',
  danger: '#a11212',
  dangerSoft: '#fff0ee',
  dangerBorder: '#f0b9b4',
  backdrop: 'rgba(31, 26, 36, 0.6)',
  viewerBackground: '#141117',
  kakao: '#fee500',
  onKakao: '#191600',
};

/** Pairs of a `colors` key for text and a background that keep a contrast of 7:1. */
export const tones = {
  neutral: { color: 'text', backgroundColor: colors.neutral },
  surface: { color: 'text', backgroundColor: colors.surface },
  primary: { color: 'primaryText', backgroundColor: colors.primarySoft },
  filled: { color: 'onPrimary', backgroundColor: colors.primary },
  ideal: { color: 'idealText', backgroundColor: colors.idealSoft },
  success: { color: 'success', backgroundColor: colors.successSoft },
  warning: { color: 'warning', backgroundColor: colors.warningSoft },
  danger: { color: 'danger', backgroundColor: colors.dangerSoft },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radii = { tile: 14, button: 18, card: 24, full: 999 };

export const sizes = { target: 56, mainButton: 64, icon: 24 };

export const shadows = {
  card: { boxShadow: '0 8px 20px rgba(120, 20, 55, 0.08)' },
  control: { boxShadow: '0 3px 10px rgba(120, 20, 55, 0.08)' },
  primary: { boxShadow: '0 6px 14px rgba(174, 21, 65, 0.24)' },
  bar: { boxShadow: '0 -2px 12px rgba(120, 20, 55, 0.08)' },
};
