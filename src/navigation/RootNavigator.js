import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../api/connection';
import { useMeQuery } from '../api/me';
import { SheetUnderlay, useAnnouncement } from '../components/ui';
import { useRecordingCleanup } from '../components/voice/hooks/useRecordingCleanup';
import { useAdapters } from '../context/adapters';
import { useSession } from '../stores/session';
import { colors } from '../theme';
import { MemberServices } from './MemberServices';
import { navigationRef } from './navigationRef';
import { ROUTES_BY_STAGE } from './routes';
import { getStage } from './stages';
import { StartupScreen } from './StartupScreen';
import { usePreferenceSync } from './usePreferenceSync';

const RootStack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};

export function RootNavigator() {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  const isSuspended = useSession((session) => session.isSuspended);
  const meQuery = useMeQuery();
  usePreferenceSync(meQuery);
  // Every mounted screen has a banner, so the announcement is made here, once.
  useAnnouncement(useIsOnline() ? null : t('status.noConnection'));
  useRecordingCleanup();

  const stage = getStage({ isSignedIn, isSuspended, me: meQuery.data });
  if (stage === 'loading') return <StartupScreen query={meQuery} />;

  return (
    <NavigationContainer ref={navigationRef} linking={linking} theme={NAVIGATION_THEME}>
      <BottomSheetModalProvider>
        <SheetUnderlay>
          <RootStack.Navigator screenOptions={{ headerShown: false }}>
            <RootStack.Group navigationKey={stage}>
              {ROUTES_BY_STAGE[stage].map((route) => (
                <RootStack.Screen key={route.name} {...route} />
              ))}
            </RootStack.Group>
          </RootStack.Navigator>
        </SheetUnderlay>
        {stage === 'member' && <MemberServices />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
