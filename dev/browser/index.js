import { maybeCompleteAuthSession } from 'expo-web-browser';
import { TextInput } from 'react-native';

import { createSocket } from '../../src/adapters/createSocket';
import { pushGateway } from '../../src/adapters/pushGateway';
import { getDevApiUrl } from '../apiUrl';
import { DateTimeDialog } from './DateTimeDialog';
import { ImageViewer } from './ImageViewer';
import { photoExporter } from './photoExporter';
import { PlaceMap } from './PlaceMap';
import { localFiles } from './localFiles';
import { installPreview } from './preview';
import { createReminders } from './reminders';
import { SafeAreaProvider } from './SafeAreaProvider';
import { tokenStorage } from './tokenStorage';
import { uploadFile } from './uploadFile';

// In the sign-in popup, hands the redirect URL to the window that opened it.
maybeCompleteAuthSession();

const preview = installPreview();

export const adapters = {
  apiUrl: preview.apiUrl ?? getDevApiUrl(window.location.hostname),
  createSocket,
  DateTimeDialog,
  ImageViewer,
  linking: undefined,
  localFiles,
  openSettings: preview.openSettings,
  photoExporter,
  PlaceMap: preview.isMapUnavailable ? null : PlaceMap,
  pushGateway,
  reminders: createReminders(preview),
  SafeAreaProvider,
  SheetTextInput: TextInput,
  tokenStorage,
  uploadFile,
};
