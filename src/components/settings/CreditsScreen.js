import { useTranslation } from 'react-i18next';

import { Header, Row, RowGroup, Screen } from '../ui';

const CREDIT_NAMES = ['neighborhoods', 'speech', 'language', 'font', 'portraits', 'icons'];

export function CreditsScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen scroll header={<Header title={t('credits.title')} />}>
      <RowGroup>
        {CREDIT_NAMES.map((name) => (
          <Row
            key={name}
            label={t(`credits.${name}.title`)}
            description={t(`credits.${name}.text`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
