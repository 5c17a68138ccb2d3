import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../api/connection';
import { colors, spacing } from '../../theme';
import { Icon } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Inline testID="offline-banner" role="alert" style={styles.banner}>
      <Icon name="cloud-offline-outline" color="warning" />
      <Text variant="label" color="warning" style={styles.label}>
        {t('status.noConnection')}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningSoft,
  },
  label: { flexShrink: 1 },
});
