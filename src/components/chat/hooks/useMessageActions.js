import { setStringAsync } from 'expo-clipboard';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../../stores/session';
import { showActionMenu, showToast } from '../../ui';
import { useMemberActions } from './useMemberActions';

/** Returns `{showMenu, report}`, which take a message. It is stable, so rows stay memoized. */
export function useMessageActions(chat) {
  const { t } = useTranslation('chat');
  const userId = useSession((session) => session.userId);
  const getMemberActions = useMemberActions(chat);

  async function copyText(text) {
    await setStringAsync(text);
    showToast(t('menu.copied'));
  }

  function showMenu({ id, body, sender }) {
    const isFromOther = sender && sender.id !== userId;
    const copyAction = body && {
      label: t('menu.copy'),
      icon: 'copy-outline',
      onPress: () => copyText(body),
    };
    const memberActions = isFromOther ? Object.values(getMemberActions(sender, id)) : [];
    if (!copyAction && !isFromOther) return;
    showActionMenu({
      title: isFromOther ? t('menu.messageFrom', sender) : t('menu.message'),
      actions: [copyAction, ...memberActions],
    });
  }

  const report = ({ id, sender }) => getMemberActions(sender, id).report.onPress();

  const latestActions = useRef(null);
  useLayoutEffect(() => {
    latestActions.current = { showMenu, report };
  });
  return useMemo(
    () => ({
      showMenu: (message) => latestActions.current.showMenu(message),
      report: (message) => latestActions.current.report(message),
    }),
    [],
  );
}
