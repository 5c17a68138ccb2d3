import { TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createEchoServer } from '../../dev/realtime/echoServer';
import { createFakePushGateway } from '../../dev/realtime/fakePushGateway';

export function createMemoryTokenStorage(initialTokens = null) {
  let storedTokens = initialTokens;
  return {
    readTokens: async () => storedTokens,
    writeTokens: async (tokens) => {
      storedTokens = tokens;
    },
    deleteTokens: async () => {
      storedTokens = null;
    },
  };
}

function ImageViewer({ Header, Footer }) {
  return (
    <>
      <Header />
      <Footer />
    </>
  );
}

export function createFakeReminders({ isGranted = true } = {}) {
  return {
    hasPermission: async () => isGranted,
    requestPermission: jest.fn(async () => isGranted),
    replaceAll: jest.fn(),
    onPress: jest.fn(() => () => {}),
  };
}

export function createFakeAdapters(overrides) {
  return {
    apiUrl: 'https://api.doran.test',
    createSocket: createEchoServer().createSocket,
    DateTimeDialog: jest.fn(() => null),
    ImageViewer,
    localFiles: { hasFile: async () => true, deleteFile: jest.fn(async () => {}) },
    openSettings: jest.fn(),
    photoExporter: { savePhoto: jest.fn(), sharePhoto: jest.fn() },
    PlaceMap: jest.fn(() => null),
    pushGateway: createFakePushGateway(),
    reminders: createFakeReminders(),
    SafeAreaProvider,
    SheetTextInput: TextInput,
    tokenStorage: createMemoryTokenStorage(),
    uploadFile: jest.fn(),
    ...overrides,
  };
}
