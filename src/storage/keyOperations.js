// On a phone, the time that one `multiGet` takes is quadratic in its key count.
const KEYS_PER_READ = 250;

export async function listKeys(keyValueStore, prefix) {
  return (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeys(keyValueStore, keys) {
  if (keys.length > 0) await keyValueStore.multiRemove(keys);
}

/** `[key, text]` pairs. An unreadable value, such as a corrupt file on iOS, has empty text. */
export async function readTexts(keyValueStore, keys) {
  try {
    return await readInBatches(keyValueStore, keys);
  } catch (error) {
    // `multiGet` rejects as a whole when one value is unreadable.
    const results = await Promise.allSettled(keys.map((key) => keyValueStore.getItem(key)));
    // If no key can be read, the storage is unavailable and the values may be intact.
    if (results.every(({ status }) => status === 'rejected')) throw error;
    return results.map(({ value = '' }, index) => [keys[index], value]);
  }
}

async function readInBatches(keyValueStore, keys) {
  const pairs = [];
  for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
    pairs.push(...(await keyValueStore.multiGet(keys.slice(start, start + KEYS_PER_READ))));
  }
  return pairs;
}
