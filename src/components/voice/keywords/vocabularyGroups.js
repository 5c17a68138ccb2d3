import { toSearchKey, trimComposingJamo } from '../../../utils/text';
import { hasKeyword } from './selection';

// What members most often look for when they describe the person they hope to meet.
const IDEAL_FIRST_GROUPS = ['personality', 'relationship'];

/**
 * Returns the `{name, keywords}` groups of the picker for `side` that match `searchText` in either
 * language. The member's `ownKeywords` come first, since only they can include free keywords.
 */
export function groupKeywords({ vocabulary, ownKeywords, side, searchText }) {
  const groups = new Map([['own', []]]);
  if (side === 'ideal') IDEAL_FIRST_GROUPS.forEach((name) => groups.set(name, []));
  const query = toSearchKey(trimComposingJamo(searchText));
  const listedKeywords = [];

  for (const keyword of [...ownKeywords.map((own) => ({ ...own, group: 'own' })), ...vocabulary]) {
    const labels = [keyword.labelKo, keyword.labelEn].map(toSearchKey);
    if (!labels.some((label) => label.includes(query))) continue;
    if (hasKeyword(listedKeywords, keyword)) continue;
    listedKeywords.push(keyword);
    groups.set(keyword.group, [...(groups.get(keyword.group) ?? []), keyword]);
  }
  return [...groups]
    .map(([name, keywords]) => ({ name, keywords }))
    .filter(({ keywords }) => keywords.length > 0);
}
