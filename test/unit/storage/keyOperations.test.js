import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { readTexts } from '../../../src/storage/keyOperations.js';

test('readTexts returns every key of a long log from bounded batches', async () => {
  const keys = Array.from({ length: 600 }, (_, index) => `key-${index}`);
  const toPairs = (batch) => batch.map((key) => [key, 'text']);
  const multiGet = mock.fn(toPairs);

  assert.deepEqual(await readTexts({ multiGet }, keys), toPairs(keys));
  assert.deepEqual(
    multiGet.mock.calls.map((call) => call.arguments[0].length),
    [250, 250, 100],
  );
});
