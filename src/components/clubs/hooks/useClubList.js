import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { useClubSearch, useJoinedClubs } from '../../../api/clubs';
import { useMe } from '../../../api/me';
import { limits } from '../../../utils/limits';
import { toSearchKey, trimComposingJamo } from '../../../utils/text';
import { CATEGORIES } from '../labels';

const SEARCH_DELAY_MS = 300;

function toSearchTerm(text) {
  const term = trimComposingJamo(text).trim();
  return Array.from(term).slice(0, limits.club.searchMaxLength).join('');
}

/** Returns the `query` and `items` of a `QueryList` for the filters, and the applied `search`. */
export function useClubList({ searchText, radiusKm, scope }) {
  const { lat, lng } = useMe();
  const [search] = useDebounce(toSearchTerm(searchText), SEARCH_DELAY_MS);
  const category = CATEGORIES.includes(scope) ? scope : undefined;
  const joinedQuery = useJoinedClubs();
  const searchQuery = useClubSearch({
    origin: { lat, lng },
    params: { radiusKm, category, search: search || undefined },
    enabled: scope !== 'joined',
  });
  const joinedClubs = useMemo(
    () => joinedQuery.data?.filter(({ name }) => toSearchKey(name).includes(toSearchKey(search))),
    [joinedQuery.data, search],
  );
  if (scope === 'joined') return { query: joinedQuery, items: joinedClubs, search };
  return { query: searchQuery, search };
}
