export { covers, illustrations } from './illustrations';
export { colors, radii, shadows, sizes, spacing, tones } from './tokens';
export { fontAssets, fonts, getTextStyle, getMaxSystemScale, useFontScale } from './typography';
