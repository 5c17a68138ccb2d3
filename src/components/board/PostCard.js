import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../theme';
import { getMemberName } from '../../utils/labels';
import { Card, Inline, Text, Touchable } from '../ui';
import { Byline } from './Byline';
import { isLongBody, splitAtMatch } from './excerpts';
import { usePostMenu } from './hooks/usePostMenu';
import { MoreButton } from './MoreButton';
import { PostPhotos } from './PostPhotos';
import { PostReactions } from './PostReactions';

const EXCERPT_LINE_COUNT = 4;

function Excerpt({ body, search }) {
  const { t } = useTranslation('board');
  const isLong = isLongBody(body);
  const parts = splitAtMatch(body, search);
  return (
    <>
      <Text numberOfLines={isLong ? EXCERPT_LINE_COUNT : undefined}>
        {parts ? parts.before : body}
        {parts && (
          <Text weight="extraBold" color="warning" style={styles.match}>
            {parts.match}
          </Text>
        )}
        {parts?.after}
      </Text>
      {isLong && (
        <Text variant="label" color="primaryText">
          {t('readMore')}
        </Text>
      )}
    </>
  );
}

function PostMenuButton({ post }) {
  const { t } = useTranslation('board');
  const showPostMenu = usePostMenu(post.id);
  const label = t('menu.post.open', { name: getMemberName(post.author) });
  return <MoreButton label={label} onPress={() => showPostMenu(post)} />;
}

/** A post in a list; `search` is highlighted in its text. */
export const PostCard = memo(function PostCard({ post, isNew, search = '' }) {
  const navigation = useNavigation();
  const openPost = (params) => navigation.navigate('PostDetail', { postId: post.id, ...params });
  return (
    <Card role="article" style={styles.card}>
      <Inline gap="xs">
        <Touchable onPress={() => openPost()} style={styles.byline}>
          <Byline content={post} hostId={post.club.hostId} isNew={isNew} />
        </Touchable>
        {/* The key keeps an open menu from acting on the next post of a recycled cell. */}
        <PostMenuButton key={post.id} post={post} />
      </Inline>
      {Boolean(post.body) && (
        <Touchable onPress={() => openPost()} style={styles.excerpt}>
          <Excerpt body={post.body} search={search} />
        </Touchable>
      )}
      {post.photos.length > 0 && <PostPhotos photos={post.photos} />}
      <PostReactions post={post} onComment={() => openPost({ opensAtComments: true })} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  byline: { flex: 1, justifyContent: 'center' },
  excerpt: { justifyContent: 'center', gap: spacing.xs, paddingBottom: spacing.xs },
  match: { backgroundColor: colors.warningSoft },
});
