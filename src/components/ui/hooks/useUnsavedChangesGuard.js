import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirmDiscard } from '../dialogs';

/**
 * Asks before the screen closes while `hasChanges`. Call the returned `allowLeave()` after a save,
 * before navigating away. `dialog` overrides the options of `confirm`.
 */
export function useUnsavedChangesGuard(hasChanges, dialog) {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLeaveAllowed.current || (await confirmDiscard(dialog))) navigation.dispatch(data.action);
  });

  return function allowLeave() {
    isLeaveAllowed.current = true;
  };
}
