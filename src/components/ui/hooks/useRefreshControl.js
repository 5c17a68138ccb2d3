import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '../../../api/connection';
import { colors } from '../../../theme';

/** Returns the pull-to-refresh element of `query`, and the `refresh` function that it calls. */
export function useRefreshControl(query) {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
  return { refreshControl, refresh };
}
