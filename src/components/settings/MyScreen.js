import { useTranslation } from 'react-i18next';

import { Screen, TabHeader } from '../ui';

export function MyScreen() {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.My')} />} />;
}
