import { NavigationContext } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { use, useEffect, useEffectEvent } from 'react';

import { hasDeepPages } from './pageTrimming';

/**
 * Refetches the stale query `queryKey` when the calling screen regains focus: tabs and covered
 * screens stay mounted, so `refetchOnMount` misses a return. Does nothing outside a screen.
 */
export function useRefetchOnScreenFocus(queryKey) {
  const navigation = use(NavigationContext);
  const queryClient = useQueryClient();
  const refetchIfStale = useEffectEvent(() => {
    // New rows would move a list that the member has scrolled far down.
    const predicate = ({ state }) => !hasDeepPages(state.data);
    queryClient.refetchQueries(
      { queryKey, exact: true, type: 'active', stale: true, predicate },
      { cancelRefetch: false },
    );
  });
  useEffect(() => navigation?.addListener('focus', () => refetchIfStale()), [navigation]);
}

/** `useQuery` with `useRefetchOnScreenFocus`. */
export function useScreenQuery(options) {
  useRefetchOnScreenFocus(options.queryKey);
  return useQuery(options);
}
