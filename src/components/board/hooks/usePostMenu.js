import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../../api/me';
import { useDeletePost, useSetPin } from '../../../api/posts';
import { showToast } from '../../ui';
import { useContentMenu } from './useContentMenu';

/**
 * Returns `showPostMenu(post)` for the post `postId`. `onRemoved` runs once the member has deleted
 * the post or blocked its author.
 */
export function usePostMenu(postId, { onRemoved } = {}) {
  const { t } = useTranslation('board');
  const navigation = useNavigation();
  const me = useMe();
  const showContentMenu = useContentMenu();
  const setPin = useSetPin(postId);
  const deletePost = useDeletePost(postId, {
    onDeleted() {
      showToast(t('deleted'));
      onRemoved?.();
    },
  });

  function togglePin({ isPinned }) {
    const message = t(isPinned ? 'menu.unpinned' : 'menu.pinned');
    setPin.mutate(!isPinned, { onSuccess: () => showToast(message) });
  }

  return function showPostMenu(post) {
    const isHost = post.club.hostId === me.id;
    return showContentMenu({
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
          onPress: () => togglePin(post),
        },
      ],
      onDelete: () => deletePost.mutate(),
      onBlocked: onRemoved,
    });
  };
}
