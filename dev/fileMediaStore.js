import { Directory, File, Paths } from 'expo-file-system';

/**
 * Keeps photos as files in the app's document directory.
 *
 * @returns {import('../src/shared/services/MediaStore.js').MediaStore}
 */
export function createFileMediaStore({ createId }) {
  const directory = new Directory(Paths.document, 'scans');
  // No review outlives the process, so any existing photo was left by a crash.
  if (directory.exists) directory.delete();
  directory.create();

  const getFile = (imageRef) => new File(directory, `${imageRef}.jpg`);
  return {
    async put(base64) {
      const imageRef = createId();
      getFile(imageRef).write(base64, { encoding: 'base64' });
      return imageRef;
    },
    async get(imageRef) {
      const file = getFile(imageRef);
      return file.exists ? file.base64() : null;
    },
    async delete(imageRef) {
      const file = getFile(imageRef);
      if (file.exists) file.delete();
    },
  };
}
