import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMe } from '../../api/me';
import { getItems } from '../../api/paging';
import { usePostHearts } from '../../api/posts';
import { spacing } from '../../theme';
import { AvatarStack, Card, Chip, Divider, Icon, Text, Touchable } from '../ui';
import { Byline } from './Byline';
import { PostPhotos } from './PostPhotos';
import { PostReactions } from './PostReactions';

const PREVIEW_COUNT = 3;

function HeartSenders({ post }) {
  const { t } = useTranslation('board');
  const navigation = useNavigation();
  const hearts = getItems(usePostHearts(post.id).data).slice(0, PREVIEW_COUNT);
  return (
    <Touchable
      onPress={() => navigation.navigate('PostHearts', { postId: post.id })}
      style={styles.senders}
    >
      <AvatarStack rows={hearts} />
      <Text color="textMuted" style={styles.sendersLabel}>
        {t('hearts.open')}
      </Text>
      <Icon name="chevron-forward" color="outline" />
    </Touchable>
  );
}

/** The whole of `post`, above its comments. */
export function PostArticle({ post, onComment }) {
  const { t } = useTranslation('board');
  const navigation = useNavigation();
  const me = useMe();
  const { author } = post;
  const byline = <Byline content={post} hostId={post.club.hostId} />;
  return (
    <Card role="article">
      {post.isPinned && (
        <Chip label={t('pinned')} icon="megaphone" tone="warning" style={styles.pinned} />
      )}
      {author && author.id !== me.id ? (
        <Touchable onPress={() => navigation.navigate('ProfileDetail', { userId: author.id })}>
          {byline}
        </Touchable>
      ) : (
        byline
      )}
      {Boolean(post.body) && (
        <Text variant="bodyLarge" selectable>
          {post.body}
        </Text>
      )}
      {post.photos.length > 0 && <PostPhotos photos={post.photos} />}
      <PostReactions post={post} onComment={onComment} />
      {post.heartCount > 0 && (
        <>
          <Divider />
          <HeartSenders post={post} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pinned: { alignSelf: 'flex-start' },
  senders: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  sendersLabel: { flex: 1 },
});
