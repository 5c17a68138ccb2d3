import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Logo, QueryFallback, Screen, Stack } from '../components/ui';
import { colors } from '../theme';

/** Covers the first load of the account, when no cached copy exists. */
export function StartupScreen({ query }) {
  const { t } = useTranslation();
  const splash = (
    <Stack gap="xl" style={styles.splash}>
      <Logo size={128} />
      <ActivityIndicator aria-label={t('status.loading')} size="large" color={colors.primary} />
    </Stack>
  );
  return (
    <Screen scroll>
      <QueryFallback query={query} skeleton={splash} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  splash: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
