import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Files } from './types';

// Android's code is ERR_PICKER_CANCELLED, and iOS's is ERR_FILE_PICKING_CANCELLED.
const isCancellation = (error: unknown) =>
  error instanceof Error && 'code' in error && String(error.code).endsWith('_CANCELLED');

export const deviceFiles: Files = {
  async save(name, text) {
    const folder = await Directory.pickDirectoryAsync().catch((error: unknown) => {
      if (!isCancellation(error)) throw error;
    });
    if (!folder) return false;
    const file = folder.createFile(name, 'application/json');
    try {
      file.write(text);
    } catch (error) {
      // Half a file would pass for a backup until the day it was needed.
      file.delete();
      throw error;
    }
    return true;
  },

  // Any type is offered, since a backup may have been renamed.
  async pick() {
    const file = (await File.pickFileAsync()).result;
    return (
      file && {
        size: file.size,
        bytes: () => file.bytes(),
        // iOS hands over a copy, which would outlive an erase. Android hands over the file itself.
        release() {
          if (Platform.OS === 'ios' && file.exists) file.delete();
        },
      }
    );
  },
};
