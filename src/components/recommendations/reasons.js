import { josa } from 'es-hangul';

import { i18n } from '../../i18n';
import { getKeywordLabel } from '../../utils/labels';

const MAX_KEYWORD_COUNT = 3;

/** `등산과 여행`, `등산, 여행, 요리`; `Hiking and Travel`, `Hiking, Travel and Cooking`. */
function joinKeywordLabels(labels) {
  const [first, second, third] = labels;
  if (!second) return first;
  return i18n.t(`recommendations:reasons.${third ? 'threeKeywords' : 'twoKeywords'}`, {
    first,
    second,
    third,
    andParticle: josa.pick(first, '와/과'),
  });
}

/**
 * Returns the sentence of `reason`. A Korean particle depends on the sound before it.
 * @param {import('../../api/schema').Reason} reason
 */
export function describeReason({ kind, keywords }) {
  const labels = keywords.slice(0, MAX_KEYWORD_COUNT).map(getKeywordLabel);
  return i18n.t(`recommendations:reasons.${kind}`, {
    keywords: joinKeywordLabels(labels),
    objectParticle: josa.pick(labels.at(-1), '을/를'),
    copula: josa.pick(labels.at(-1), '이에요/예요'),
  });
}
