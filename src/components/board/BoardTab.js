import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMe } from '../../api/me';
import { getItems } from '../../api/paging';
import { useBoard, usePosts } from '../../api/posts';
import { spacing } from '../../theme';
import { Button, EmptyState, Footer, QueryList } from '../ui';
import { useNewPostMarker } from './hooks/useNewPostMarker';
import { PinnedPosts } from './PinnedPosts';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';

const getPostType = (post) => post.photos.length;

export function BoardTab({ club }) {
  const { t } = useTranslation('board');
  const navigation = useNavigation();
  const me = useMe();
  const clubId = club.id;
  const postsQuery = usePosts(clubId);
  const boardQuery = useBoard(clubId);
  const [newestPost] = getItems(postsQuery.data);
  const isNewPost = useNewPostMarker({ clubId, boardQuery, newestPost });
  const pinnedPosts = boardQuery.data?.pinnedPosts ?? [];
  const listRef = useRef(null);

  // Brings a post into view that the member wrote while scrolled down.
  const ownNewestPostId = newestPost?.author?.id === me.id ? newestPost.id : null;
  useEffect(() => {
    if (ownNewestPostId) listRef.current.scrollToOffset({ offset: 0 });
  }, [ownNewestPostId]);

  const refetch = () => Promise.all([postsQuery.refetch(), boardQuery.refetch()]);
  const header = newestPost && (
    <>
      <Button
        label={t('search.open')}
        icon="search"
        variant="surface"
        size="medium"
        onPress={() => navigation.navigate('BoardSearch', { clubId })}
        style={styles.search}
      />
      {pinnedPosts.length > 0 && <PinnedPosts posts={pinnedPosts} />}
    </>
  );
  return (
    <>
      <QueryList
        ref={listRef}
        query={{ ...postsQuery, refetch }}
        renderItem={({ item }) => <PostCard post={item} isNew={isNewPost(item)} />}
        getItemType={getPostType}
        header={header}
        skeleton={<PostSkeleton hasSearchButton />}
        empty={
          <EmptyState illustration="coffee" title={t('empty.title')} message={t('empty.message')} />
        }
      />
      {!postsQuery.isLoadingError && (
        <Footer>
          <Button
            label={t('write')}
            icon="create"
            requiresConnection
            onPress={() => navigation.navigate('PostEditor', { clubId })}
          />
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { justifyContent: 'flex-start', paddingHorizontal: spacing.lg },
});
