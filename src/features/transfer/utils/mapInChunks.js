import { yieldToEventLoop } from '#sync';

const CHUNK_SIZE = 250;

/** Like `items.map(mapItem)`, but yields to the event loop between chunks so that the UI can update. */
export async function mapInChunks(items, mapItem, onProgress) {
  const results = [];
  for (const item of items) {
    results.push(mapItem(item));
    if (results.length % CHUNK_SIZE === 0) {
      onProgress?.(results.length / items.length);
      await yieldToEventLoop();
    }
  }
  return results;
}
