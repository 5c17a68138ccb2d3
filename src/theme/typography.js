import Ionicons from '@expo/vector-icons/Ionicons';

import { usePreferences } from '../stores/preferences';

export const fonts = {
  medium: 'Pretendard-Medium',
  semiBold: 'Pretendard-SemiBold',
  extraBold: 'Pretendard-ExtraBold',
};

export const fontAssets = {
  // An icon is blank until its font has loaded.
  ...Ionicons.font,
  [fonts.medium]: require('../../assets/fonts/Pretendard-Medium.otf'),
  [fonts.semiBold]: require('../../assets/fonts/Pretendard-SemiBold.otf'),
  [fonts.extraBold]: require('../../assets/fonts/Pretendard-ExtraBold.otf'),
};

const LINE_HEIGHT_RATIO = 1.4;
const LETTER_SPACING_RATIO = -0.02;
const EXTRA_LARGE_SCALE = 1.2;

// `maxSize` limits the system font setting: 34 pt is 200% of the 17 pt iOS body text.
const VARIANTS = {
  display: { size: 44, maxSize: 54, weight: 'extraBold' },
  title: { size: 30, maxSize: 42, weight: 'extraBold' },
  heading: { size: 24, maxSize: 36, weight: 'extraBold' },
  subheading: { size: 22, maxSize: 34, weight: 'semiBold' },
  bodyLarge: { size: 22, maxSize: 34, weight: 'medium' },
  label: { size: 20, maxSize: 34, weight: 'semiBold' },
  body: { size: 20, maxSize: 34, weight: 'medium' },
};

/** Returns 1 for Large and 1.2 for Extra large. */
export function useFontScale() {
  return usePreferences(({ fontScale }) => (fontScale === 'extra_large' ? EXTRA_LARGE_SCALE : 1));
}

function getFontSize(variant, scale) {
  return Math.round(VARIANTS[variant].size * scale);
}

/** Returns the `maxFontSizeMultiplier` at which `variant` reaches its `maxSize`. */
export function getMaxSystemScale(variant, scale) {
  return VARIANTS[variant].maxSize / getFontSize(variant, scale);
}

export function getTextStyle(variant, scale) {
  const fontSize = getFontSize(variant, scale);
  return {
    fontFamily: fonts[VARIANTS[variant].weight],
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    letterSpacing: fontSize * LETTER_SPACING_RATIO,
  };
}
