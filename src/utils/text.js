import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Trims and NFC-normalizes `text`. Apply it on submit only: during typing it breaks composition. */
export function normalizeText(text) {
  return text.trim().normalize('NFC');
}

/** Counts graphemes as the server does. */
export function countCharacters(text) {
  return countGraphemes(normalizeText(text));
}

/** Returns `text` without case and spacing, for a substring search. */
export function toSearchKey(text) {
  return text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

/** Removes trailing jamo, which belong to a syllable that is still being composed. */
export function trimComposingJamo(text) {
  return text.replace(/[ㄱ-ㅣ]+$/, '');
}
