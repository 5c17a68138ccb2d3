import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hasConsent, useGiveConsents, useMe } from '../../../api/me';
import { AppError } from '../../../utils/AppError';
import { getApproximatePosition } from '../../../utils/location';
import { findNearbyNeighborhoods } from '../../../utils/neighborhoods';
import { confirm } from '../dialogs';

const meta = { hasOwnErrorUi: true };

/** `mutate()` asks for consent once, then yields `{position, neighborhoods}`; null if declined. */
export function useNearbyNeighborhoods() {
  const { t } = useTranslation();
  const me = useMe();
  const giveConsents = useGiveConsents({ meta });

  async function findNeighborhoods() {
    if (!hasConsent(me, 'location')) {
      const isAgreed = await confirm({
        title: t('neighborhood.consentTitle'),
        message: t('neighborhood.consentMessage'),
        confirmLabel: t('neighborhood.consentAgree'),
      });
      if (!isAgreed) return null;
      await giveConsents.mutateAsync(['location']);
    }
    const position = await getApproximatePosition();
    const neighborhoods = findNearbyNeighborhoods(position);
    if (neighborhoods.length === 0) throw new AppError('location_outside_korea');
    return { position, neighborhoods };
  }

  return useMutation({ mutationFn: findNeighborhoods, meta });
}
