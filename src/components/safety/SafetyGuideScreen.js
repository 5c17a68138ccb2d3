import { useTranslation } from 'react-i18next';

import { Header, Row, RowGroup, Screen, Text } from '../ui';
import { ContactCard } from './ContactCard';
import { openLink } from './openLink';
import { TipList } from './TipList';

const TIP_ICONS = {
  money: 'cash-outline',
  privacy: 'lock-closed-outline',
  messenger: 'chatbubbles-outline',
  meeting: 'sunny-outline',
  report: 'flag-outline',
};

const HELPLINES = [
  { name: 'police', address: '112', url: 'tel:112', icon: 'call' },
  { name: 'phishing', address: '1394', url: 'tel:1394', icon: 'call' },
  { name: 'finance', address: '1332', url: 'tel:1332', icon: 'call' },
  { name: 'online', address: 'ecrm.police.go.kr', url: 'https://ecrm.police.go.kr', icon: 'globe' },
];

export function SafetyGuideScreen() {
  const { t } = useTranslation('safety');
  const tips = Object.entries(TIP_ICONS).map(([name, icon]) => ({
    icon,
    ...t(`guide.tips.${name}`, { returnObjects: true }),
  }));
  return (
    <Screen scroll header={<Header title={t('guide.title')} />}>
      <TipList tips={tips} />
      <Text role="heading" variant="heading">
        {t('guide.helpTitle')}
      </Text>
      <RowGroup>
        {HELPLINES.map(({ name, address, url, icon }) => (
          <Row
            key={name}
            role="link"
            icon={icon}
            label={t(`guide.helplines.${name}.title`)}
            description={t(`guide.helplines.${name}.message`)}
            onPress={() => openLink(url, address)}
          />
        ))}
      </RowGroup>
      <ContactCard />
    </Screen>
  );
}
