import { describe, expect, test } from '@jest/globals';
import { randomUUID } from 'expo-crypto';
import { createMemoryMediaStore } from '../../app/phone/memoryMediaStore.js';
import { createFileMediaStore } from '../../dev/fileMediaStore.js';

const IMAGES_BASE64 = [btoa('first image'), btoa('second image')];

describe.each([createMemoryMediaStore, createFileMediaStore])('%p', (createMediaStore) => {
  test('each image is returned by its own reference', async () => {
    const mediaStore = createMediaStore({ createId: randomUUID });
    const imageRefs = await Promise.all(IMAGES_BASE64.map(mediaStore.put));
    await expect(Promise.all(imageRefs.map(mediaStore.get))).resolves.toEqual(IMAGES_BASE64);
  });

  test('a deleted image is null', async () => {
    const mediaStore = createMediaStore({ createId: randomUUID });
    const imageRef = await mediaStore.put(IMAGES_BASE64[0]);
    await mediaStore.delete(imageRef);
    await expect(mediaStore.get(imageRef)).resolves.toBeNull();
  });
});
