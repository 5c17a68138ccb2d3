import { TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createEchoServer } from '../../dev/realtime/echoServer';
import { createFakePushGateway } from '../../dev/realtime/fakePushGateway';
import { uploadFile } from './api';

export function createMemoryTokenStorage(initialTokens = null) {
  let storedTokens = initialTokens;
  let revocations = [];
  return {
    readTokens: async () => storedTokens,
    writeTokens: async (tokens) => {
      storedTokens = tokens;
    },
    deleteTokens: async () => {
      storedTokens = null;
    },
    readRevocations: async () => revocations,
    writeRevocations: async (refreshTokens) => {
      revocations = refreshTokens;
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
    uploadFile: jest.fn(uploadFile),
    ...overrides,
  };
}
