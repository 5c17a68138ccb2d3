import { registerRootComponent } from 'expo';

import { App } from './App';
import { phoneAdapters } from './src/adapters';

if (!phoneAdapters.apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this app was built.');
}

registerRootComponent(() => <App adapters={phoneAdapters} />);
