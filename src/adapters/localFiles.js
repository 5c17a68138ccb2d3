import { File } from 'expo-file-system';

/** Files that the app wrote, such as a recording that awaits its upload. */
export const localFiles = {
  hasFile: async (uri) => new File(uri).exists,
  deleteFile: async (uri) => new File(uri).delete(),
};
