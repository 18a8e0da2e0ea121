import { Directory, File, Paths } from 'expo-file-system';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { Storage } from './types';

// iOS would copy the documents folder to iCloud. Android copies nothing, as backup is off.
const folder = () => new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'spare');

// A file's name passes through a URI, so it has no slash and no percent sign.
const fileOf = (key: string) => new File(folder(), key.replaceAll('/', '~'));
const UNFINISHED = 'unfinished';

// Opening a file holds the JavaScript thread, so taps get a turn between one read and the next.
const oneAtATime = pLimit(1);

/** One file for each key. */
export const deviceSpare: Storage = {
  load: (key) =>
    oneAtATime(async () => {
      const file = fileOf(key);
      return file.exists ? file.text() : null;
    }),

  async save(key, value) {
    folder().create({ idempotent: true, intermediates: true });
    // Writing is not atomic, so a value takes its name only once it is whole.
    const unfinished = fileOf(UNFINISHED);
    unfinished.write(value);
    await unfinished.move(fileOf(key), { overwrite: true });
  },

  async remove(key) {
    const file = fileOf(key);
    if (file.exists) file.delete();
  },

  async keys() {
    const names = folder().exists ? folder().list() : [];
    return names.map(({ name }) => name.replaceAll('~', '/')).filter((key) => key !== UNFINISHED);
  },

  async clear() {
    if (folder().exists) folder().delete();
  },
};
