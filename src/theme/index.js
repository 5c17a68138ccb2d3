export { covers, illustrations } from './illustrations';
export { colors, radii, shadows, sizes, spacing, tones } from './tokens';
export { fontAssets, fonts, getTextStyle, MAX_SYSTEM_FONT_SCALE, useFontScale } from './typography';
