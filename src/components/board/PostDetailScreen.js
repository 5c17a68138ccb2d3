import { useRef } from 'react';

import { useComments } from '../../api/comments';
import { usePost } from '../../api/posts';
import { hasQueryData, Header, QueryView, Screen } from '../ui';
import { CommentComposer } from './CommentComposer';
import { useCommentReveal } from './hooks/useCommentReveal';
import { usePostMenu } from './hooks/usePostMenu';
import { PostSkeleton } from './PostSkeleton';
import { PostThread } from './PostThread';

/** With `opensAtComments` it starts at the first comment, or in the comment box without one. */
export function PostDetailScreen({ route, navigation }) {
  const { postId, opensAtComments = false } = route.params;
  const postQuery = usePost(postId);
  const commentsQuery = useComments(postId);
  const { listRef, revealedId, revealComment } = useCommentReveal(commentsQuery);
  const composerRef = useRef(null);
  const showPostMenu = usePostMenu(postId, { onRemoved: closeScreen });
  const post = hasQueryData(postQuery) ? postQuery.data : null;

  function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  }

  const refetch = () => Promise.all([postQuery.refetch(), commentsQuery.refetch()]);
  return (
    <Screen
      header={<Header title={post?.club.name} onMore={post && (() => showPostMenu(post))} />}
      footer={
        post && (
          <CommentComposer
            ref={composerRef}
            postId={postId}
            autoFocus={opensAtComments && post.commentCount === 0}
            onSent={revealComment}
          />
        )
      }
      isFooterRaised
    >
      <QueryView query={{ ...postQuery, refetch }} skeleton={<PostSkeleton />}>
        {() => (
          <PostThread
            post={post}
            commentsQuery={{ ...commentsQuery, refetch }}
            listRef={listRef}
            opensAtComments={opensAtComments}
            highlightedId={revealedId}
            onComment={(target) => composerRef.current.startComment(target)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
