import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useNoticesQuery } from '../../api/notices';
import { colors, radii, shadows, spacing } from '../../theme';
import { Badge, Icon, Text, Touchable } from '../ui';

/** Opens Notices and shows how many are unread. It suits the `action` of a `TabHeader`. */
export function NoticesButton() {
  const { t } = useTranslation('notices');
  const navigation = useNavigation();
  const badgeCount = useNoticesQuery().data?.pages[0].unreadCount ?? 0;
  const label = t('title');
  return (
    <Touchable
      aria-label={badgeCount ? t('common:tabs.withBadge', { label, badgeCount }) : label}
      onPress={() => navigation.navigate('Notices')}
      style={styles.button}
    >
      {badgeCount === 0 && <Icon name="notifications-outline" />}
      <Text variant="label">{label}</Text>
      <Badge count={badgeCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    ...shadows.control,
  },
});
