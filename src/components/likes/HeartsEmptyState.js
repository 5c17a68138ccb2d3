import { useTranslation } from 'react-i18next';

import { navigate } from '../../navigation/navigationRef';
import { EmptyState } from '../ui';

const ILLUSTRATIONS = { received: 'cosmos', sent: 'blossoms', matches: 'coffee' };

export function HeartsEmptyState({ segment }) {
  const { t } = useTranslation('likes');
  return (
    <EmptyState
      illustration={ILLUSTRATIONS[segment]}
      title={t(`empty.${segment}.title`)}
      message={t(`empty.${segment}.message`)}
      action={{ label: t('empty.action'), icon: 'people', onPress: () => navigate('Meet') }}
    />
  );
}
