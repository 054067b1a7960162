import { expect, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { fileReader } from '../../app/phone/fileReader.js';

test.each([
  ['decodes UTF-8', Buffer.from('8 × 500 m 🚣'), '8 × 500 m 🚣'],
  ['removes a byte order mark', Buffer.from('\uFEFFDate'), 'Date'],
  ['replaces an invalid byte and keeps the rest', Buffer.from('Café,2000', 'latin1'), 'Caf\uFFFD,2000'],
])('%s', async (_description, bytes, expected) => {
  const file = new File(Paths.cache, 'picked.csv');
  file.write(new Uint8Array(bytes));
  await expect(fileReader.readText({ uri: file.uri })).resolves.toBe(expected);
});
