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
  const { getSafetyMenuActions } = useSafetyActions();

  return function showContentMenu(options) {
    const { context, targetRef, author, isHost, actions, onBlocked } = options;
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

    const { report, block } = getSafetyMenuActions({
      context,
      targetRef,
      member: author,
      onBlocked,
    });

    function reportContent() {
      options.onBeforeReport?.();
      report.onPress();
    }

    const allActions = [
      ...actions,
      (isOwn || isHost) && {
        label: t('common:actions.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: confirmDeletion,
      },
      !isOwn && { ...report, onPress: reportContent },
      author && !isOwn && block,
    ];
    return showActionMenu({
      title: t(`menu.${context}.title`),
      actions: allActions
        .filter(Boolean)
        .map((action) => ({ ...action, requiresConnection: true })),
    });
  };
}
