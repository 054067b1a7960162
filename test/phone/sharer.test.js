import { expect, jest, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createSharer } from '../../app/phone/sharer.js';

jest.mock('expo-sharing');

const sharer = createSharer();

test('shares an image as PNG', async () => {
  await sharer.shareImage('file:///cache/card.png');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/card.png', { mimeType: 'image/png' });
});

test('shares text as a file with the given name and type', async () => {
  await sharer.shareTextFile({ name: 'log.csv', mimeType: 'text/csv', text: 'Date,Distance' });
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/log\.csv$/), {
    mimeType: 'text/csv',
  });
});

test('replaces an earlier file of the same name', async () => {
  await sharer.shareTextFile({ name: 'log.csv', mimeType: 'text/csv', text: 'The first export' });
  await sharer.shareTextFile({ name: 'log.csv', mimeType: 'text/csv', text: '8 × 500 m' });
  const [uri] = shareAsync.mock.lastCall;
  await expect(new File(uri).text()).resolves.toBe('8 × 500 m');
});

test('the next launch deletes a shared file', async () => {
  await sharer.shareTextFile({ name: 'log.csv', mimeType: 'text/csv', text: 'Date,Distance' });
  const [uri] = shareAsync.mock.lastCall;
  createSharer();
  expect(new File(uri).exists).toBe(false);
});
