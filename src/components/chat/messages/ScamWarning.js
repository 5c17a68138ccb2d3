import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import { Notice } from '../../ui';

export function ScamWarning({ kind, onReport }) {
  const { t } = useTranslation('chat');
  const action = onReport && {
    label: t('safety:report.action'),
    icon: 'flag-outline',
    requiresConnection: true,
    onPress: onReport,
  };
  return (
    <Notice
      tone="warning"
      icon="shield-checkmark"
      title={t(`scamWarning.${kind}.title`)}
      message={t(`scamWarning.${kind}.message`)}
      action={action}
      style={styles.warning}
    />
  );
}

const styles = StyleSheet.create({
  warning: { marginTop: spacing.sm, marginBottom: spacing.xs },
});
