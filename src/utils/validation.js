import { i18n } from '../i18n';
import { formatNumber, parseWholeNumber } from './numbers';
import { countCharacters } from './text';

/** Returns react-hook-form `rules` for text of `min` to `max` graphemes. */
export function createLengthRules({ min = 0, max }) {
  return {
    validate(text) {
      const length = countCharacters(text);
      if (length > max) return i18n.t('validation.tooLong', { max: formatNumber(max) });
      if (length >= min) return true;
      return i18n.t(min === 1 ? 'validation.required' : 'validation.tooShort', { min });
    },
  };
}

/** Returns react-hook-form `rules` for text that `parseWholeNumber` reads as `min` to `max`. */
export function createNumberRules({ min, max }) {
  return {
    validate(text) {
      const value = parseWholeNumber(text);
      if (value === null) return i18n.t('validation.notNumber');
      if (value >= min && value <= max) return true;
      return i18n.t('validation.outOfRange', { min: formatNumber(min), max: formatNumber(max) });
    },
  };
}
