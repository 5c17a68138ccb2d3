import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '../../i18n';

const VISIBILITY_TIME_MS = 5000;

/** `tone`: success, info or error. With `onPress` the toast is a button. */
export function showToast(message, { tone = 'success', onPress } = {}) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    text1: message,
    visibilityTime: VISIBILITY_TIME_MS,
    props: { tone, onPress },
  });
}

export function showErrorToast(error) {
  if (error?.code !== 'cancelled') showToast(getErrorMessage(error), { tone: 'error' });
}
