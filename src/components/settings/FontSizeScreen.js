import { useTranslation } from 'react-i18next';

import { useMe } from '../../api/me';
import { setPreferences, usePreferences } from '../../stores/preferences';
import { Avatar, Button, Card, ChoiceGroup, Header, Inline, Screen, Text } from '../ui';

const FONT_SCALES = ['large', 'extra_large'];

export function FontSizeScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const me = useMe();
  const fontScale = usePreferences((preferences) => preferences.fontScale) ?? me.fontScale;
  const footer = <Button label={t('fontSize.done')} onPress={() => navigation.goBack()} />;
  return (
    <Screen scroll header={<Header title={t('fontSize.title')} />} footer={footer}>
      <ChoiceGroup
        label={t('fontSize.question')}
        layout="list"
        options={FONT_SCALES.map((value) => ({ value, label: t(`fontSize.${value}`) }))}
        value={fontScale}
        onChange={(value) => setPreferences({ fontScale: value })}
      />
      <Card>
        <Inline gap="md">
          <Avatar member={me} />
          <Text variant="subheading">{t('fontSize.previewTitle')}</Text>
        </Inline>
        <Text>{t('fontSize.previewText')}</Text>
      </Card>
    </Screen>
  );
}
