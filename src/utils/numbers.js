import { i18n } from '../i18n';

const WHOLE_NUMBER = /^₩?\s*(\d+|\d{1,3}(?:,\d{3})+)\s*(?:원|명|년생?|won|krw)?$/i;

/** Parses `10000`, `10,000` or `10000원`, with surrounding spaces; returns null for other text. */
export function parseWholeNumber(text) {
  const match = WHOLE_NUMBER.exec(text.normalize('NFKC').trim());
  return match ? Number(match[1].replaceAll(',', '')) : null;
}

export function formatNumber(value) {
  return value.toLocaleString(i18n.language);
}
