import { expect, test } from '@jest/globals';
import { randomUUID } from 'expo-crypto';
import { createMemoryMediaStore } from '../../app/phone/memoryMediaStore.js';

test('each image is returned by its own reference', async () => {
  const mediaStore = createMemoryMediaStore({ createId: randomUUID });
  const imageRefs = [await mediaStore.put('first'), await mediaStore.put('second')];
  await expect(Promise.all(imageRefs.map(mediaStore.get))).resolves.toEqual(['first', 'second']);
});

test('a deleted image is null', async () => {
  const mediaStore = createMemoryMediaStore({ createId: randomUUID });
  const imageRef = await mediaStore.put('image');
  await mediaStore.delete(imageRef);
  await expect(mediaStore.get(imageRef)).resolves.toBeNull();
});
