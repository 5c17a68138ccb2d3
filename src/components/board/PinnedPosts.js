import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { Icon, Stack, Text, Touchable } from '../ui';

export function PinnedPosts({ posts }) {
  const { t } = useTranslation('board');
  const navigation = useNavigation();
  return (
    <Stack gap="xs">
      {posts.map(({ id, body }) => (
        <Touchable
          key={id}
          onPress={() => navigation.navigate('PostDetail', { postId: id })}
          style={styles.row}
        >
          <Icon name="megaphone" color="warning" />
          <Text weight="extraBold" color="warning">
            {t('pinned')}
          </Text>
          <Text color="warning" numberOfLines={1} style={styles.title}>
            {body.split('\n')[0] || t('photoPost')}
          </Text>
        </Touchable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.warningSoft,
  },
  title: { flex: 1 },
});
