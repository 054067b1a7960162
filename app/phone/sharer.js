import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** The Sharer for phones. */
export const sharer = {
  shareImage: (uri) => shareAsync(uri, { mimeType: 'image/png' }),

  async shareTextFile({ name, mimeType, text }) {
    // The file stays in the cache, because on Android the receiving app reads it after the sheet closes.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
