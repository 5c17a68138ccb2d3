import { TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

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

export function createFakeAdapters(overrides) {
  return {
    apiUrl: 'https://api.doran.test',
    ImageViewer,
    openSettings: jest.fn(),
    photoExporter: { savePhoto: jest.fn(), sharePhoto: jest.fn() },
    SafeAreaProvider,
    SheetTextInput: TextInput,
    tokenStorage: createMemoryTokenStorage(),
    uploadFile: jest.fn(),
    ...overrides,
  };
}
