import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useCreateLike } from '../../../api/likes';
import { limits } from '../../../utils/limits';
import { showAlert, showErrorToast, showToast } from '../../ui';

/**
 * `mutate(member)` sends a Like and reports the outcome. A screen that shows the sent state itself
 * passes `hasConfirmation: false`.
 */
export function useSendLike({ hasConfirmation = true } = {}) {
  const { t } = useTranslation('likes');
  return useCreateLike({
    onSent({ nickname }) {
      const message = t('sent', { nickname });
      if (hasConfirmation) showToast(message);
      else AccessibilityInfo.announceForAccessibility(message);
    },
    onFailed(error) {
      if (error.code !== 'like_limit_reached') return showErrorToast(error);
      showAlert({
        title: t('limit.title'),
        message: t('limit.message', { likeCount: limits.matching.dailyLikeCount }),
      });
    },
  });
}
