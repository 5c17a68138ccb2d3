import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ContactCard } from '../safety/ContactCard';
import { Header, Logo, Row, RowGroup, Screen, Stack, Text } from '../ui';

const DOCUMENT_ICONS = { terms: 'document-text-outline', privacy: 'lock-closed-outline' };

export function AboutScreen({ navigation }) {
  const { t } = useTranslation('settings');
  return (
    <Screen scroll header={<Header title={t('about.title')} />}>
      <Stack gap="xs" style={styles.identity}>
        <Logo size={72} />
        <Text variant="title">{t('common:appName')}</Text>
        <Text color="textMuted">
          {t('about.version', { version: Constants.expoConfig.version })}
        </Text>
      </Stack>
      <RowGroup>
        {Object.entries(DOCUMENT_ICONS).map(([document, icon]) => (
          <Row
            key={document}
            icon={icon}
            label={t(`legal:${document}.title`)}
            onPress={() => navigation.navigate('LegalDocument', { document })}
          />
        ))}
        <Row
          icon="ribbon-outline"
          label={t('credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </RowGroup>
      <ContactCard />
    </Screen>
  );
}

const styles = StyleSheet.create({ identity: { alignItems: 'center' } });
