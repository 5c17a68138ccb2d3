import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { linking } from '../navigation/linking';
import { createSocket } from './createSocket';
import { DateTimeDialog } from './DateTimeDialog';
import { ImageViewer } from './ImageViewer';
import { photoExporter } from './photoExporter';
import { isMapAvailable, PlaceMap } from './PlaceMap';
import { pushGateway } from './pushGateway';
import { reminders } from './reminders';
import { localFiles } from './localFiles';
import { tokenStorage } from './tokenStorage';
import { uploadFile } from './uploadFile';

/** The phone implementations that an entry point hands to `App`. */
export const phoneAdapters = {
  apiUrl: Constants.expoConfig.extra.apiUrl,
  createSocket,
  DateTimeDialog,
  ImageViewer,
  linking,
  localFiles,
  openSettings,
  photoExporter,
  PlaceMap: isMapAvailable() ? PlaceMap : null,
  pushGateway,
  reminders,
  SafeAreaProvider,
  SheetTextInput: BottomSheetTextInput,
  tokenStorage,
  uploadFile,
};
