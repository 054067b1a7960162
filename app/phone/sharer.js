import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** @returns {import('../../src/shared/services/Sharer.js').Sharer} */
export function createSharer() {
  // On Android the receiving app reads a file after the sheet closes, so the next launch deletes it.
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();

  return {
    shareImage: (uri) => shareAsync(uri, { mimeType: 'image/png' }),

    async shareTextFile({ name, mimeType, text }) {
      const file = new File(directory, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
