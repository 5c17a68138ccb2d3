import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import { isValidElement } from 'react';

import { configureApi } from '../../src/api/client';
import { ME_QUERY_KEY } from '../../src/api/me';
import { queryClient } from '../../src/api/queryClient';
import { OverlayHost } from '../../src/components/ui';
import { AdaptersContext } from '../../src/context/adapters';
import { navigationRef } from '../../src/navigation/navigationRef';
import { saveTokens } from '../../src/stores/session';
import { createFakeAdapters } from './adapters';
import { buildMe, buildTokens } from './builders';

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

/**
 * Renders `subject`, an element or a screen component, as the first screen of a stack that also
 * holds `routes`. `me: null` renders it signed out.
 */
export async function renderScreen(
  subject,
  { params, me = buildMe(), adapters, routes = [] } = {},
) {
  const fakeAdapters = createFakeAdapters(adapters);
  configureApi(fakeAdapters);
  if (me) {
    await saveTokens(buildTokens({ userId: me.id }));
    queryClient.setQueryData(ME_QUERY_KEY, me);
  }
  const Subject = isValidElement(subject) ? () => subject : subject;

  await renderAsync(
    <AdaptersContext value={fakeAdapters}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer ref={navigationRef}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject" component={Subject} initialParams={params} />
            {routes.map((route) => (
              <Stack.Screen key={route.name} {...route} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
        <OverlayHost />
      </QueryClientProvider>
    </AdaptersContext>,
  );
  return { adapters: fakeAdapters, queryClient, navigation: navigationRef };
}

/** Returns a `routes` entry without content for each of `names`. */
export function buildEmptyRoutes(...names) {
  return names.map((name) => ({ name, component: EmptyScreen }));
}
