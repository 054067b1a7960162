import { yieldToEventLoop } from '#sync';

// About one frame. A limit on time, unlike one on items, also holds on a slow phone.
const CHUNK_DURATION_MS = 16;

/** Like `items.map(mapItem)`, but yields to the event loop between chunks so that the UI can update. */
export async function mapInChunks(items, mapItem, onProgress) {
  const results = [];
  let chunkStartMs = performance.now();
  for (const item of items) {
    results.push(mapItem(item));
    if (performance.now() - chunkStartMs >= CHUNK_DURATION_MS) {
      onProgress?.(results.length / items.length);
      await yieldToEventLoop();
      chunkStartMs = performance.now();
    }
  }
  return results;
}
