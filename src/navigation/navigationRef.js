import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

const TAB_NAMES = ['Meet', 'Hearts', 'Clubs', 'Chats', 'My'];

/** Opens a stack screen or a tab from anywhere; opening a tab closes the screens above it. */
export function navigate(name, params) {
  if (!navigationRef.isReady()) return;
  if (TAB_NAMES.includes(name)) {
    navigationRef.navigate('Tabs', { screen: name, params }, { pop: true });
  } else {
    navigationRef.navigate(name, params);
  }
}
