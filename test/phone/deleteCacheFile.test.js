import { expect, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { deleteCacheFile } from '../../app/phone/deleteCacheFile.js';

test('deletes a file in the cache', () => {
  const file = new File(Paths.cache, 'photo.jpg');
  file.create();
  deleteCacheFile(file.uri);
  expect(file.exists).toBe(false);
});

test('keeps a file outside the cache', () => {
  const file = new File(Paths.document, 'photo.jpg');
  file.create();
  deleteCacheFile(file.uri);
  expect(file.exists).toBe(true);
});

test('ignores a missing file', () => {
  expect(() => deleteCacheFile(new File(Paths.cache, 'missing.jpg').uri)).not.toThrow();
});
