import { useTranslation } from 'react-i18next';

import { useMe } from '../../../api/me';
import { useSafetyActions } from '../../safety/hooks/useSafetyActions';
import { confirm, showActionMenu } from '../../ui';

/**
 * Returns `showContentMenu(options)`, the More menu of a post, comment or photo (`context`). It
 * lists `actions`, then Delete for the `author` and the host, then Report and Block for others.
 */
export function useContentMenu() {
  const { t } = useTranslation('board');
  const me = useMe();
  const { confirmBlock, openReport } = useSafetyActions();

  return function showContentMenu(options) {
    const { context, targetRef, author, isHost, actions } = options;
    const isOwn = author?.id === me.id;

    async function confirmDeletion() {
      const isConfirmed = await confirm({
        title: t(`menu.${context}.deleteTitle`),
        message: t(`menu.${context}.deleteMessage`),
        confirmLabel: t('common:actions.delete'),
        isDestructive: true,
      });
      if (isConfirmed) options.onDelete();
    }

    function reportContent() {
      options.onBeforeReport?.();
      openReport({ context, targetRef, member: author, onBlocked: options.onBlocked });
    }

    async function blockAuthor() {
      if (await confirmBlock(author)) options.onBlocked?.();
    }

    const allActions = [
      ...actions,
      (isOwn || isHost) && {
        label: t('common:actions.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: confirmDeletion,
      },
      !isOwn && { label: t('menu.report'), icon: 'flag-outline', onPress: reportContent },
      author && !isOwn && { label: t('menu.block'), icon: 'ban-outline', onPress: blockAuthor },
    ];
    return showActionMenu({
      title: t(`menu.${context}.title`),
      actions: allActions
        .filter(Boolean)
        .map((action) => ({ ...action, requiresConnection: true })),
    });
  };
}
