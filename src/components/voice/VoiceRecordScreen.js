import { useTranslation } from 'react-i18next';

import { Screen, TabHeader } from '../ui';

export function VoiceRecordScreen() {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('steps.voice')} />} />;
}
