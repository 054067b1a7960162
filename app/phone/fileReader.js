import { File } from 'expo-file-system';

/** @type {import('../../src/shared/services/FileReader.js').FileReader} */
export const fileReader = {
  // File.text() leaves the encoding to iOS, which rejects a whole file for one invalid byte.
  readText: async ({ uri }) => new TextDecoder().decode(await new File(uri).bytes()),
};
