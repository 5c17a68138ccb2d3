import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { linking } from '../navigation/linking';
import { ImageViewer } from './ImageViewer';
import { photoExporter } from './photoExporter';
import { tokenStorage } from './tokenStorage';
import { uploadFile } from './uploadFile';

/** The phone implementations that an entry point hands to `App`. */
export const phoneAdapters = {
  apiUrl: Constants.expoConfig.extra.apiUrl,
  ImageViewer,
  linking,
  openSettings,
  photoExporter,
  SafeAreaProvider,
  SheetTextInput: BottomSheetTextInput,
  tokenStorage,
  uploadFile,
};
