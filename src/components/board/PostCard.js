import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../theme';
import { Card, Text, Touchable } from '../ui';
import { Byline } from './Byline';
import { isLongBody, splitAtMatch } from './excerpts';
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
        <Text variant="label" color="primaryText" style={styles.readMore}>
          {t('readMore')}
        </Text>
      )}
    </>
  );
}

/** A post in a list; `search` is highlighted in its text. */
export const PostCard = memo(function PostCard({ post, isNew, search = '' }) {
  const navigation = useNavigation();
  const openPost = () => navigation.navigate('PostDetail', { postId: post.id });
  return (
    <Card role="article">
      <Touchable onPress={openPost} style={styles.summary}>
        <Byline content={post} hostId={post.club.hostId} isNew={isNew} />
        {Boolean(post.body) && <Excerpt body={post.body} search={search} />}
      </Touchable>
      {post.photos.length > 0 && <PostPhotos photos={post.photos} />}
      <PostReactions post={post} onComment={openPost} />
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  match: { backgroundColor: colors.warningSoft },
  readMore: { marginTop: -spacing.sm },
});
