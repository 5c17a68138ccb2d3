import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';

// Dynamic imports keep native-only modules out of the browser bundle.
const adaptersModule = Platform.OS === 'web' ? import('./browser') : import('./phone');

function DevApp() {
  return <App adapters={use(adaptersModule).adapters} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
