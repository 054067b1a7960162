import { File } from 'expo-file-system';

/** The FileReader for phones. */
export const fileReader = {
  // File.text() leaves the encoding to iOS, which rejects a whole file for one invalid byte.
  readText: async ({ uri }) => new TextDecoder().decode(await new File(uri).bytes()),
};
