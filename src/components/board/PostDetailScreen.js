import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useComments } from '../../api/comments';
import { useMe } from '../../api/me';
import { useDeletePost, usePost, useSetPin } from '../../api/posts';
import { Header, QueryView, Screen, showToast, SkeletonList } from '../ui';
import { hasQueryData } from '../ui/QueryView';
import { CommentComposer } from './CommentComposer';
import { useCommentReveal } from './hooks/useCommentReveal';
import { useContentMenu } from './hooks/useContentMenu';
import { PostThread } from './PostThread';

export function PostDetailScreen({ route, navigation }) {
  const { t } = useTranslation('board');
  const { postId } = route.params;
  const me = useMe();
  const postQuery = usePost(postId);
  const commentsQuery = useComments(postId);
  const { listRef, revealedId, revealComment } = useCommentReveal(commentsQuery);
  const composerRef = useRef(null);
  const showContentMenu = useContentMenu();
  const setPin = useSetPin(postId);
  const deletePost = useDeletePost(postId, { onDeleted: handleDeleted });
  const post = hasQueryData(postQuery) ? postQuery.data : null;

  function leaveScreen() {
    if (navigation.isFocused()) navigation.goBack();
  }

  function handleDeleted() {
    showToast(t('deleted'));
    leaveScreen();
  }

  function togglePin() {
    const message = t(post.isPinned ? 'menu.unpinned' : 'menu.pinned');
    setPin.mutate(!post.isPinned, { onSuccess: () => showToast(message) });
  }

  function showPostMenu() {
    const isHost = post.club.hostId === me.id;
    showContentMenu({
      context: 'post',
      targetRef: postId,
      author: post.author,
      isHost,
      actions: [
        post.author?.id === me.id && {
          label: t('common:actions.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('PostEditor', { clubId: post.club.id, postId }),
        },
        isHost && {
          label: t(post.isPinned ? 'menu.unpin' : 'menu.pin'),
          icon: 'megaphone-outline',
          onPress: togglePin,
        },
      ],
      onDelete: () => deletePost.mutate(),
      onBlocked: leaveScreen,
    });
  }

  const refetch = () => Promise.all([postQuery.refetch(), commentsQuery.refetch()]);
  return (
    <Screen
      header={<Header title={post?.club.name} onMore={post && showPostMenu} />}
      footer={post && <CommentComposer ref={composerRef} postId={postId} onSent={revealComment} />}
      isFooterRaised
    >
      <QueryView
        query={{ ...postQuery, refetch }}
        skeleton={<SkeletonList variant="card" count={1} />}
      >
        {() => (
          <PostThread
            post={post}
            commentsQuery={{ ...commentsQuery, refetch }}
            listRef={listRef}
            highlightedId={revealedId}
            onComment={(target) => composerRef.current.startComment(target)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
