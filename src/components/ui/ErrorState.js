import NetInfo from '@react-native-community/netinfo';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connection';
import { getErrorMessage } from '../../i18n';
import { EmptyState } from './EmptyState';

/** Explains a failed load, or the missing connection, and offers a retry. */
export function ErrorState({ error, onRetry, ...props }) {
  const { t } = useTranslation();
  const isOffline = !useIsOnline() || error?.code === 'no_connection';

  function handleRetry() {
    if (isOffline) NetInfo.refresh();
    onRetry();
  }

  const canRetry = onRetry && error?.status !== 404;
  return (
    <EmptyState
      illustration={isOffline ? 'lighthouse' : 'persimmon'}
      title={t(isOffline ? 'status.offlineTitle' : 'status.errorTitle')}
      message={isOffline ? t('status.offlineMessage') : getErrorMessage(error)}
      action={canRetry && { label: t('actions.retry'), icon: 'refresh', onPress: handleRetry }}
      {...props}
    />
  );
}
