import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '../dialogs';

/**
 * Asks before the screen closes while `hasChanges`. Call the returned `allowLeave()` after a save,
 * before navigating away. `dialog` overrides the options of `confirm`.
 */
export function useUnsavedChangesGuard(hasChanges, dialog) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldLeave =
      isLeaveAllowed.current ||
      (await confirm({
        title: t('unsaved.title'),
        message: t('unsaved.message'),
        confirmLabel: t('unsaved.leave'),
        cancelLabel: t('unsaved.stay'),
        isDestructive: true,
        ...dialog,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return function allowLeave() {
    isLeaveAllowed.current = true;
  };
}
