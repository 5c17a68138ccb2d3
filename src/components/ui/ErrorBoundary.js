import { Component } from 'react';

import { deletePersistedCache } from '../../api/persistence';
import { queryClient } from '../../api/queryClient';
import { i18n } from '../../i18n';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  restartApp = async () => {
    // Cached data that caused the error would cause it again.
    queryClient.clear();
    await deletePersistedCache();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen scroll>
        <EmptyState
          illustration="persimmon"
          title={i18n.t('status.crashTitle')}
          message={i18n.t('status.crashMessage')}
          action={{ label: i18n.t('actions.retry'), icon: 'refresh', onPress: this.restartApp }}
        />
      </Screen>
    );
  }
}
