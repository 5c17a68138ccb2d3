import { usePreferences } from '../stores/preferences';

export const fonts = {
  medium: 'Pretendard-Medium',
  semiBold: 'Pretendard-SemiBold',
  extraBold: 'Pretendard-ExtraBold',
};

export const fontAssets = {
  [fonts.medium]: require('../../assets/fonts/Pretendard-Medium.otf'),
  [fonts.semiBold]: require('../../assets/fonts/Pretendard-SemiBold.otf'),
  [fonts.extraBold]: require('../../assets/fonts/Pretendard-ExtraBold.otf'),
};

/** Caps the system setting: 20 pt body text reaches 34 pt, twice the platform default, with it. */
export const MAX_SYSTEM_FONT_SCALE = 1.4;

const LINE_HEIGHT_RATIO = 1.4;
const LETTER_SPACING_RATIO = -0.02;
const EXTRA_LARGE_SCALE = 1.2;

const VARIANTS = {
  display: { size: 44, weight: 'extraBold' },
  title: { size: 30, weight: 'extraBold' },
  heading: { size: 24, weight: 'extraBold' },
  subheading: { size: 22, weight: 'semiBold' },
  bodyLarge: { size: 22, weight: 'medium' },
  label: { size: 20, weight: 'semiBold' },
  body: { size: 20, weight: 'medium' },
};

/** Returns 1 for Large and 1.2 for Extra large. */
export function useFontScale() {
  return usePreferences(({ fontScale }) => (fontScale === 'extra_large' ? EXTRA_LARGE_SCALE : 1));
}

export function getTextStyle(variant, scale) {
  const { size, weight } = VARIANTS[variant];
  const fontSize = Math.round(size * scale);
  return {
    fontFamily: fonts[weight],
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    letterSpacing: fontSize * LETTER_SPACING_RATIO,
  };
}
