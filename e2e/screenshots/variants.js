import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/scripts/commands';

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'artifacts/screenshots');

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];
const QUICK_VARIANT_NAMES = ['390-ko-large', '320-en-extra_large'];

// Preferences change in the outer loops, because they cost a render of the whole app.
const ALL_VARIANTS = ['ko', 'en'].flatMap((language) =>
  ['extra_large', 'large'].flatMap((fontScale) =>
    VIEWPORTS.map((viewport) => ({
      name: `${viewport.width}-${language}-${fontScale}`,
      viewport,
      preferences: { language, fontScale },
    })),
  ),
);

/** Scenes are set up in this variant, and return to it after each capture. */
export const SETUP_VARIANT = ALL_VARIANTS.find(({ name }) => name === '390-en-large');

export const VARIANTS =
  process.env.SCREENSHOT_MATRIX === 'quick'
    ? ALL_VARIANTS.filter(({ name }) => QUICK_VARIANT_NAMES.includes(name))
    : ALL_VARIANTS;
