import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/connection';
import { useSetHeart } from '../../api/posts';
import { spacing } from '../../theme';
import { Icon, showToast, Text, Touchable } from '../ui';

const formatCount = (label, count) => (count > 0 ? `${label} ${count}` : label);

/** The heart and comment buttons of `post`, with their counts. */
export function PostReactions({ post, onComment }) {
  const { t } = useTranslation('board');
  const isOnline = useIsOnline();
  const setHeart = useSetHeart(post.id);
  const { hasHeart } = post;
  const heartLabel = formatCount(t('heart'), post.heartCount);
  const commentLabel = formatCount(t('comments.label'), post.commentCount);

  function toggleHeart() {
    if (!isOnline) {
      showToast(t('common:status.noConnection'), { tone: 'error' });
      return;
    }
    Haptics.selectionAsync();
    setHeart.mutate({ hasHeart: !hasHeart });
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={hasHeart}
        aria-label={heartLabel}
        onPress={toggleHeart}
        style={styles.button}
      >
        <Icon
          name={hasHeart ? 'heart' : 'heart-outline'}
          size={28}
          color={hasHeart ? 'accent' : 'textMuted'}
        />
        <Text variant="label" color={hasHeart ? 'primaryText' : 'textMuted'}>
          {heartLabel}
        </Text>
      </Touchable>
      <Touchable aria-label={commentLabel} onPress={() => onComment()} style={styles.button}>
        <Icon name="chatbubble-outline" size={26} color="textMuted" />
        <Text variant="label" color="textMuted">
          {commentLabel}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.gutter,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  button: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
