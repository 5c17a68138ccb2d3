import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatRelativeTime } from '../../utils/dates';
import { getMemberName, joinLabels } from '../../utils/labels';
import { Avatar, Badge, Inline, Text } from '../ui';

/** The author and time of `content`, a post or a comment. */
export function Byline({ content, hostId, isNew = false, avatarSize }) {
  const { t } = useTranslation('board');
  const { author, createdAt, editedAt } = content;
  return (
    <Inline gap="md">
      <Avatar member={author} size={avatarSize} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="label" color={author ? 'text' : 'textMuted'} style={styles.shrink}>
            {getMemberName(author)}
          </Text>
          {author?.id === hostId && (
            <Text variant="label" color="primaryText">
              {t('host')}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          <Text color="textMuted" style={styles.shrink}>
            {joinLabels([formatRelativeTime(createdAt), editedAt && t('edited')])}
          </Text>
          {isNew && <Badge label={t('new')} tone="primary" />}
        </View>
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  shrink: { maxWidth: '100%' },
});
