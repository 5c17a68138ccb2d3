/** A selection is `{self, ideal}`: the keywords (`{id, labelKo, labelEn}`) on each side. */
import { limits } from '../../../utils/limits';

export const MAX_KEYWORD_COUNT = limits.voice.maxKeywordCount;
export const SIDE_TONES = { self: 'primary', ideal: 'ideal' };

export function getOtherSide(side) {
  return side === 'self' ? 'ideal' : 'self';
}

/** Returns the selection that the analysis proposes, from a recording's `keywords`. */
export function createSelection(extractedKeywords) {
  const listSide = (side) =>
    extractedKeywords.filter((item) => item.side === side).map(({ keyword }) => keyword);
  return { self: listSide('self'), ideal: listSide('ideal') };
}

export function countKeywords(selection) {
  return selection.self.length + selection.ideal.length;
}

export function isFull(selection) {
  return countKeywords(selection) >= MAX_KEYWORD_COUNT;
}

export function hasKeyword(keywords, keyword) {
  return keywords.some(({ id }) => id === keyword.id);
}

export function isSameSelection(first, second) {
  const joinIds = (keywords) => keywords.map(({ id }) => id).join();
  return ['self', 'ideal'].every((side) => joinIds(first[side]) === joinIds(second[side]));
}

/** Applies an add, remove or move of `keyword` on `side`. Returns `selection` if it is refused. */
export function applyChange(selection, { type, side, keyword }) {
  if (type === 'add') {
    if (isFull(selection) || hasKeyword(selection[side], keyword)) return selection;
    return { ...selection, [side]: [...selection[side], keyword] };
  }
  const remaining = { ...selection, [side]: selection[side].filter(({ id }) => id !== keyword.id) };
  if (type === 'remove') return remaining;
  return applyChange(remaining, { type: 'add', side: getOtherSide(side), keyword });
}
