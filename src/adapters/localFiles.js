import { File } from 'expo-file-system';

/** Files that the app wrote, such as a recording that awaits its upload. */
export const localFiles = {
  hasFile: async (uri) => new File(uri).exists,
  async deleteFile(uri) {
    const file = new File(uri);
    // The system may have emptied the cache directory already.
    if (file.exists) file.delete();
  },
};
