import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Trims and NFC-normalizes `text`. Apply it on submit only: during typing it breaks composition. */
export function normalizeText(text) {
  return text.trim().normalize('NFC');
}

/** Counts graphemes as the server does. */
export function countCharacters(text) {
  return countGraphemes(normalizeText(text));
}
