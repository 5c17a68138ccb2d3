import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../api/connection';
import { useUpdateMe } from '../api/me';
import { setPreferences, usePreferences } from '../stores/preferences';

/**
 * Keeps the account in step with this device: the server transcribes in `me.language`. A device
 * without its own font size takes the account's.
 */
export function usePreferenceSync({ data: me, isFetching }) {
  const { language } = useTranslation().i18n;
  const fontScale = usePreferences((preferences) => preferences.fontScale);
  const isOnline = useIsOnline();
  const { mutate: updateMe } = useUpdateMe({ meta: { hasOwnErrorUi: true } });
  const savedFontScale = me?.fontScale;
  const isOutdated = Boolean(me) && (me.language !== language || savedFontScale !== fontScale);

  // Runs again after each fetch of `me`, which repeats a failed update.
  useEffect(() => {
    if (!isOutdated) return;
    if (fontScale === null) setPreferences({ fontScale: savedFontScale });
    else if (isOnline && !isFetching) updateMe({ language, fontScale });
  }, [isOutdated, language, fontScale, savedFontScale, isOnline, updateMe, isFetching]);
}
