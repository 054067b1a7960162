import { File, Paths } from 'expo-file-system';

/** Deletes a temporary copy made by the camera, picker or image manipulator. Any other `uri` is ignored. */
export function deleteCacheFile(uri) {
  if (!uri.startsWith(Paths.cache.uri)) return;
  try {
    new File(uri).delete();
  } catch {
    // The system can purge the cache at any time, and removes what is left.
  }
}
