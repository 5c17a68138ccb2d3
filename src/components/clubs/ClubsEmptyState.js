import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../ui';
import { RADII_KM } from './ClubFilters';

export function ClubsEmptyState({ filters, search, onChange, onCreate }) {
  const { t } = useTranslation('clubs');
  if (filters.scope === 'joined') {
    return (
      <EmptyState
        illustration="tea"
        title={search ? t('empty.searchTitle') : t('empty.joinedTitle')}
        message={t('empty.joinedMessage')}
        action={{ label: t('empty.browse'), onPress: () => onChange({ scope: 'all' }) }}
      />
    );
  }
  const widerRadiusKm = RADII_KM.find((value) => value > filters.radiusKm);
  return (
    <EmptyState
      illustration="trail"
      title={search ? t('empty.searchTitle') : t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.create'),
        icon: 'add',
        requiresConnection: true,
        onPress: onCreate,
      }}
    >
      {widerRadiusKm && (
        <Button
          label={t('empty.widen')}
          variant="plain"
          onPress={() => onChange({ radiusKm: widerRadiusKm })}
        />
      )}
    </EmptyState>
  );
}
